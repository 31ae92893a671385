import { createContext, use, type ReactNode } from 'react';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Tone } from '@/styles/theme';

import { WholeWordText, type WholeWordTextProps } from './WholeWordText';

/** The tone of the nearest `ToneCard`, from which text takes its colour. */
export const ToneContext = createContext<Tone>('plain');

export type AppTextProps = WholeWordTextProps & { isSecondary?: boolean };

export function AppText({ isSecondary, style, ...textProps }: AppTextProps): ReactNode {
  const colors = useAppTheme().tones[use(ToneContext)];
  const color = isSecondary ? colors.secondaryText : colors.text;
  return <WholeWordText style={[{ color }, style]} {...textProps} />;
}

export function Heading(props: AppTextProps): ReactNode {
  return <AppText variant='titleLarge' role='heading' {...props} />;
}

export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant='bodyMedium' isSecondary {...props} />;
}
