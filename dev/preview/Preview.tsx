import { useSyncExternalStore, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';
import { lightTheme } from '@/styles/theme';

import type { PreviewController } from './previewController';
import { PreviewControls } from './PreviewControls';

const MIN_FRAMED_WINDOW_WIDTH = 720;

/** A tablet shows the app at its own size, without the phone frame. */
const IS_TOUCH_SCREEN = Platform.OS === 'web' && matchMedia('(pointer: coarse)').matches;

/** A browser reports no insets, which would hide content that overlaps the system bars. */
const SIMULATED_INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

export function Preview({ controller }: { controller: PreviewController }): ReactNode {
  const isAppMounted = useSyncExternalStore(controller.subscribe, controller.isAppMounted);
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH && !IS_TOUCH_SCREEN;
  const app = isAppMounted && <App services={controller.services} />;

  return (
    <View style={[layout.fill, isFramed && styles.page]}>
      <View style={isFramed ? styles.frame : layout.fill}>
        <SafeAreaProvider>
          {Platform.OS === 'web' ? (
            <SafeAreaInsetsContext value={SIMULATED_INSETS}>{app}</SafeAreaInsetsContext>
          ) : (
            app
          )}
        </SafeAreaProvider>
      </View>
      {isFramed && (
        <ThemeProvider theme={lightTheme}>
          <PreviewControls controller={controller} />
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surfaceVariant,
    flexDirection: 'row',
    gap: spacing.xxl,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  frame: {
    borderColor: lightTheme.colors.onBackground,
    borderRadius: 44,
    borderWidth: 6,
    height: '100%',
    maxHeight: 856,
    overflow: 'hidden',
    width: 402,
  },
});
