import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppEvents } from '@/hooks/useAppEvents';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useHasFamilyScreens } from '@/hooks/useDrafts';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import type { AppTheme } from '@/styles/theme';

import { ChildRouteGuard } from './ChildRouteGuard';
import { renderScreens } from './screens';
import { navigationRef, Stack } from './stack';

function toNavigationTheme({ dark: isDark, colors }: AppTheme): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function AppNavigator(): ReactNode {
  const theme = useAppTheme();
  const { systemUi } = useServices();
  const hasAcceptedDisclaimer = useSetting('hasAcceptedDisclaimer');
  const hasFamilyScreens = useHasFamilyScreens();
  // A group closes when its key changes. An open screen would otherwise become the root, with no
  // back button, when the screens below it are removed.
  const navigationKey = hasFamilyScreens ? 'family' : 'firstRun';
  useAppEvents();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(theme)}
      onReady={systemUi.hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: theme.animation.scale === 0 ? 'none' : 'default',
        }}
        screenLayout={({ route, children }) => (
          <ChildRouteGuard params={route.params}>{children}</ChildRouteGuard>
        )}
      >
        {hasAcceptedDisclaimer ? (
          <Stack.Group>
            {hasFamilyScreens && renderScreens('family')}
            {/* Has no `navigationKey`, so that a draft stays mounted when the groups change. */}
            {renderScreens('newChild')}
            <Stack.Group navigationKey={navigationKey}>{renderScreens('sync')}</Stack.Group>
          </Stack.Group>
        ) : (
          renderScreens('welcome')
        )}
        <Stack.Group navigationKey={navigationKey}>{renderScreens('unrestricted')}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
