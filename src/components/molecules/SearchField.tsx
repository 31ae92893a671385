import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const { fontFamily, fontSize } = fonts.bodyLarge;

  return (
    <Row style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <AppIcon name='magnify' color={colors.onSurfaceVariant} />
      <TextInput
        role='searchbox'
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType='search'
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.onSurface, fontFamily, fontSize }]}
      />
      {value !== '' && (
        <IconAction icon='close' label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.pill, paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
