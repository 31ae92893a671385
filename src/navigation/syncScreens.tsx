import { Stack } from './stack';

export const syncScreens = <Stack.Group>{null}</Stack.Group>;
