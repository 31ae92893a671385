import { useTheme } from 'react-native-paper';

import type { AppTheme } from '@/styles/theme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
