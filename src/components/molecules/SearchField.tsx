import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { IconAction } from '@/components/atomic/IconAction';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_TARGET } from '@/styles/spacing';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Searchbar
      role='searchbox'
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      icon='magnify'
      clearIcon='close'
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      // The placeholder is the only label, and it cannot wrap.
      maxFontSizeMultiplier={1.7}
      value={value}
      onChangeText={onChange}
      // Replaces Paper's clear button, whose touch target is 40 dp.
      right={() =>
        value !== '' && (
          <IconAction icon='close' label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
      style={{ backgroundColor: colors.surfaceVariant }}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET },
});
