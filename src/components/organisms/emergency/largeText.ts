import { StyleSheet } from 'react-native';

/** Enlarged text sizes for the full-screen plan. */
export const largeText = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34 },
  body: { fontSize: 21, lineHeight: 28 },
});

/** Text that is already large would otherwise break inside words at a 200% font scale. */
export const MAX_LARGE_TEXT_SCALE = 1.4;
