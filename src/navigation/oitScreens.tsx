import { Stack } from './stack';

export const oitScreens = <Stack.Group>{null}</Stack.Group>;
