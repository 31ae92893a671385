import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { AppIcon, type IconName } from '@/components/atomic/AppIcon';
import { DoubleTapGuard } from '@/components/atomic/DoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import type { Settings } from '@/schemas/settings';
import { darkTheme, lightTheme } from '@/styles/theme';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <AppIcon name={name as IconName} color={color} size={size} />,
};

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);
  useEffect(() => {
    void systemUi.setRootBackgroundColor(theme.colors.background);
  }, [systemUi, theme]);

  // The guard is outside PaperProvider, whose portal host renders the dialogs.
  return (
    <DoubleTapGuard>
      <PaperProvider
        theme={{ ...theme, animation: { scale: isMotionReduced ? 0 : 1 } }}
        settings={PAPER_SETTINGS}
      >
        {children}
      </PaperProvider>
    </DoubleTapGuard>
  );
}
