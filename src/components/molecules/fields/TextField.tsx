import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Column } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { FIELD_HEIGHT, radius, spacing } from '@/styles/spacing';

import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';

const DEFAULT_MULTILINE_HEIGHT = 96;

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'keyboardType'
  | 'multiline'
  | 'placeholder'
>;

interface TextFieldProps<TValues extends FieldValues, TOutput>
  extends FieldProps<TValues, TOutput>, InputProps {
  /** The initial height of a multiline field, which grows with its text. */
  minHeight?: number;
}

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  minHeight = DEFAULT_MULTILINE_HEIGHT,
  ...inputProps
}: TextFieldProps<TValues, TOutput>): ReactNode {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: fieldState.invalid ? colors.error : colors.outline,
  };

  return (
    <Column gap='xs'>
      <TextInput
        ref={registerInput}
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        // On iOS a scrollable input intercepts the parent scroll view's drag gesture.
        scrollEnabled={false}
        maxFontSizeMultiplier={2}
        style={[styles.box, boxStyle]}
        underlineStyle={styles.underline}
        contentStyle={
          inputProps.multiline
            ? [styles.multiline, { minHeight }]
            : { minHeight: FIELD_HEIGHT * fontScale }
        }
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radius.field,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
  },
  // Paper's top padding is 24 dp on Android, which its label overlaps at a 200% font scale.
  multiline: { paddingBottom: spacing.md, paddingTop: spacing.xxl },
  underline: { display: 'none' },
});
