import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DateTimePickerProps } from '@/services/core';

/** Android supplies its own dialog. It is opened once, because reopening resets the selection. */
function AndroidPicker({ mode, initialValue, onConfirm, onDismiss }: DateTimePickerProps): null {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
      onError: onDismiss,
    })
  );
  useEffect(() => {
    openPicker();
    // `dismiss` rejects when the activity is destroyed, which also closes the dialog.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);
  return null;
}

function IosPicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [value, setValue] = useState(initialValue);

  return (
    <AppDialog
      title={title}
      // Packs print Gregorian dates. The spinner uses the device's calendar, which no prop overrides.
      description={mode === 'date' ? formatDate(value.toISOString()) : undefined}
      onDismiss={onDismiss}
      action={{ label: t('common.done'), onPress: () => onConfirm(value) }}
    >
      <DateTimePicker
        mode={mode}
        display='spinner'
        value={value}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.spinner}
      />
    </AppDialog>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
