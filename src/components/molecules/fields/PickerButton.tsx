import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { parseCalendarDate, toCalendarDate, toTimeOfDay } from '@/domain/dates/calendarDate';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { layout } from '@/styles/layout';
import { FIELD_HEIGHT, radius, spacing } from '@/styles/spacing';

interface PickerButtonProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string | null;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

/** Looks like a text field and opens the platform's date or time picker. */
export function PickerButton({
  mode,
  label,
  value,
  isInvalid,
  onChange,
}: PickerButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { clock, DateTimePicker } = useServices();
  const { formatDate, formatTimeOfDay } = useDateFormatter();
  /** Null while the picker is closed. */
  const [initialValue, setInitialValue] = useState<Date | null>(null);
  const isDateMode = mode === 'date';
  const valueText = value && (isDateMode ? formatDate(value) : formatTimeOfDay(value));

  function openPicker(): void {
    Keyboard.dismiss();
    const now = clock.getNow();
    const today = toCalendarDate(now);
    setInitialValue(
      isDateMode
        ? parseCalendarDate(value ?? today)
        : parseCalendarDate(today, value ?? toTimeOfDay(now))
    );
  }

  function confirmValue(selectedValue: Date): void {
    setInitialValue(null);
    onChange(isDateMode ? toCalendarDate(selectedValue) : toTimeOfDay(selectedValue));
  }

  return (
    <>
      <ToneCard
        padding='none'
        aria-label={valueText ? `${label}, ${valueText}` : label}
        onPress={openPicker}
        style={[styles.button, { borderColor: isInvalid ? colors.error : colors.outline }]}
      >
        <Row style={styles.content}>
          <View style={layout.fill}>
            <AppText variant={valueText ? 'bodySmall' : 'bodyLarge'} isSecondary>
              {label}
            </AppText>
            {valueText ? <AppText>{valueText}</AppText> : null}
          </View>
          <AppIcon
            name={isDateMode ? 'calendar-blank-outline' : 'clock-outline'}
            color={colors.onSurfaceVariant}
          />
        </Row>
      </ToneCard>
      {initialValue && (
        <DateTimePicker
          mode={mode}
          title={label}
          initialValue={initialValue}
          onConfirm={confirmValue}
          onDismiss={() => setInitialValue(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.field, flexGrow: 1, justifyContent: 'center' },
  content: {
    minHeight: FIELD_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
});
