import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Button } from 'react-native';

import { usePopThrough } from '@/hooks/usePopThrough';
import { Stack } from '@/navigation/stack';

import { pressButton } from '../../support/userActions';

const HOME = { name: 'Home' };
const SETTINGS = { name: 'Settings' };
const PLAN = { name: 'OitPlan', params: { childId: 'ada', planId: 'peanut' } };
const OTHER_PLAN = { name: 'OitPlan', params: { childId: 'ada', planId: 'egg' } };
const EDITOR = { name: 'EditOitPlan' };

function TestScreen() {
  const popThrough = usePopThrough();
  return <Button title='Close' onPress={() => popThrough('OitPlan', { planId: 'peanut' })} />;
}

test.each([
  ['closes the matching route at any depth', [HOME, PLAN, SETTINGS, EDITOR], [HOME]],
  ['stops at the nearest matching route', [HOME, PLAN, PLAN, EDITOR], [HOME, PLAN]],
  [
    'closes only the current screen when no route matches',
    [HOME, OTHER_PLAN, EDITOR],
    [HOME, OTHER_PLAN],
  ],
])('popThrough %s', async (_title, routes, expectedRoutes) => {
  const navigationRef = createNavigationContainerRef();
  await render(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(['Home', 'Settings', 'OitPlan', 'EditOitPlan'] as const).map(name => (
          <Stack.Screen key={name} name={name} component={TestScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );

  await pressButton('Close');

  expect(navigationRef.getRootState()?.routes).toMatchObject(expectedRoutes);
});
