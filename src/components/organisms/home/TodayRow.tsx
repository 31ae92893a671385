import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row, WrapRow } from '@/components/atomic/Layout';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';

/** At a font scale of 1. With less, the button wraps below the text. */
const MIN_DETAILS_WIDTH = 170;

interface TodayRowProps {
  leading: ReactNode;
  title: string;
  description: string;
  onPress: () => void;
  action?: ActionButtonProps | false;
  children?: ReactNode;
}

export function TodayRow({
  leading,
  title,
  description,
  onPress,
  action,
  children,
}: TodayRowProps): ReactNode {
  const flexBasis = MIN_DETAILS_WIDTH * useWindowDimensions().fontScale;
  return (
    <WrapRow style={styles.row}>
      <TouchableRipple
        borderless
        role='button'
        onPress={() => onPress()}
        style={[styles.details, { flexBasis }]}
      >
        <Row gap='md'>
          {leading}
          <View style={layout.fill}>
            <AppText variant='titleSmall'>{title}</AppText>
            <Caption>{description}</Caption>
            {children}
          </View>
        </Row>
      </TouchableRipple>
      {action && (
        <View style={styles.action}>
          <ActionButton variant='tonal' {...action} />
        </View>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  details: {
    borderRadius: radius.small,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
  },
  action: { minWidth: MIN_TOUCH_TARGET + spacing.lg },
});
