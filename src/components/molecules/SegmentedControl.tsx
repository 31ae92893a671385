import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import type { ChoiceProps } from './ChoiceChips';

/** Increases Paper's 38 dp segment to the 48 dp touch target. */
const LABEL_PADDING = 5;

/** Switches between two or three views of one screen. */
export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<TValue>): ReactNode {
  return (
    <View role='group' aria-label={label}>
      <SegmentedButtons
        value={value}
        onValueChange={onChange}
        buttons={options.map(option => ({
          value: option.value,
          label: option.label,
          icon: option.icon,
          labelStyle: styles.label,
          // Paper truncates a label to one line.
          labelMaxFontSizeMultiplier: 1.4,
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: LABEL_PADDING },
});
