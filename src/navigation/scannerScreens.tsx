import { Stack } from './stack';

export const scannerScreens = <Stack.Group>{null}</Stack.Group>;
