import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Notice } from '@/presenters/recipesText';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

interface CheckNoticesProps {
  notices: Notice[];
  /** Collapses even a single notice. */
  isCompact: boolean;
}

/** Several notices start as one card of their titles, which expands to a card for each. */
export function CheckNotices({ notices, isCompact }: CheckNoticesProps): ReactNode {
  const navigation = useNavigation();
  const colors = useAppTheme().tones.info;
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || notices.length <= (isCompact ? 0 : 1)) {
    return notices.map(({ childId, ...notice }) => (
      <StatusCard
        key={notice.title}
        tone='info'
        icon='information-outline'
        onPress={childId ? () => navigation.navigate('EditChild', { childId }) : undefined}
        {...notice}
      />
    ));
  }
  return (
    <ToneCard tone='info' padding='none' aria-expanded={false} onPress={() => setIsExpanded(true)}>
      <Row gap='md' style={styles.row}>
        <AppIcon name='information-outline' color={colors.icon} />
        <Column gap='xs' style={layout.fill}>
          {notices.map(({ title }) => (
            <AppText key={title} variant='titleSmall'>
              {title}
            </AppText>
          ))}
        </Column>
        <AppIcon name='chevron-down' color={colors.text} />
      </Row>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
