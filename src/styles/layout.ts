import { StyleSheet } from 'react-native';

import { spacing } from './spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  screenContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  /** Lets the last item scroll above the floating add button. */
  addButtonPadding: { paddingBottom: 96 },
});
