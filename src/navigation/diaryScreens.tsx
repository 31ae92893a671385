import { Stack } from './stack';

export const diaryScreens = <Stack.Group>{null}</Stack.Group>;
