import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { MAX_CONTENT_WIDTH } from '@/styles/spacing';

interface ScreenFrameProps {
  /** A dark colour that replaces the theme's background. */
  darkBackgroundColor?: string;
  children: ReactNode;
}

/** The only component that applies the safe-area insets and styles the system bars. */
export function ScreenFrame({ darkBackgroundColor, children }: ScreenFrameProps): ReactNode {
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const systemBarStyle = theme.dark || darkBackgroundColor ? 'light' : 'dark';
  const frameStyle = {
    backgroundColor: darkBackgroundColor ?? theme.colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[layout.fill, frameStyle]}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
});
