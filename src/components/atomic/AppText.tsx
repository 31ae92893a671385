import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Tone } from '@/styles/theme';

/** The tone of the nearest `ToneCard`, from which text takes its colour. */
export const ToneContext = createContext<Tone>('plain');

export type AppTextProps = ComponentProps<typeof Text> & { isSecondary?: boolean };

export function AppText({
  variant = 'bodyLarge',
  isSecondary,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useAppTheme().tones[use(ToneContext)];
  const color = isSecondary ? colors.secondaryText : colors.text;
  return <Text variant={variant} style={[{ color }, style]} {...textProps} />;
}

export function Heading(props: AppTextProps): ReactNode {
  return <AppText variant='titleLarge' role='heading' {...props} />;
}

export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant='bodyMedium' isSecondary {...props} />;
}
