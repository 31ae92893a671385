import { Stack } from './stack';

export const trialScreens = <Stack.Group>{null}</Stack.Group>;
