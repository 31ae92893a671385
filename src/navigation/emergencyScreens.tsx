import { Stack } from './stack';

export const emergencyScreens = <Stack.Group>{null}</Stack.Group>;
