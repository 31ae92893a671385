import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize } from '@/styles/spacing';

interface HomeTileProps {
  icon: IconName;
  title: string;
  /** Undefined while it loads or when loading failed. */
  summary: string | undefined;
  onPress: () => void;
}

export function MainHomeTile({ icon, title, summary, onPress }: HomeTileProps): ReactNode {
  const { tones } = useAppTheme();
  return (
    <ToneCard tone='primary' onPress={onPress} style={layout.grow}>
      <AppIcon name={icon} color={tones.primary.icon} size={iconSize.extraLarge} />
      <View>
        <AppText variant='titleLarge'>{title}</AppText>
        <Caption variant='bodySmall'>{summary}</Caption>
      </View>
    </ToneCard>
  );
}

export function HomeTile({ icon, title, summary = ' ', onPress }: HomeTileProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ToneCard onPress={onPress} style={styles.tile}>
      <Row>
        <AppIcon name={icon} color={colors.primary} />
        <View style={layout.fill}>
          <AppText variant='titleSmall'>{title}</AppText>
          <Caption variant='bodySmall' numberOfLines={2}>
            {summary}
          </Caption>
        </View>
      </Row>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center' },
});
