import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppEvents } from '@/hooks/useAppEvents';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useChildProfiles } from '@/hooks/useFamily';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { AddChildScreen } from '@/screens/children/AddChildScreen';
import { DraftAllergyScreen } from '@/screens/children/DraftAllergyScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import type { AppTheme } from '@/styles/theme';

import { ChildRouteGuard } from './ChildRouteGuard';
import { familyScreens } from './familyScreens';
import { Stack } from './stack';
import { syncScreens } from './syncScreens';

function toNavigationTheme({ dark: isDark, colors }: AppTheme): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function AppNavigator(): ReactNode {
  const theme = useAppTheme();
  const { systemUi } = useServices();
  const hasAcceptedDisclaimer = useSetting('hasAcceptedDisclaimer');
  const hasChildren = useChildProfiles().length > 0;
  useAppEvents();

  return (
    <NavigationContainer theme={toNavigationTheme(theme)} onReady={systemUi.hideSplashScreen}>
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
            {hasChildren && familyScreens}
            {/* The initial route of a family without children. Its draft outlives that stage. */}
            <Stack.Screen name='AddChild' component={AddChildScreen} />
            <Stack.Screen name='DraftAllergy' component={DraftAllergyScreen} />
            {/* The key closes these screens when the stage changes. */}
            <Stack.Group navigationKey={hasChildren ? 'family' : 'firstRun'}>
              {syncScreens}
            </Stack.Group>
          </Stack.Group>
        ) : (
          <Stack.Screen name='Welcome' component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
