import { StyleSheet } from 'react-native';

/** Sizes for the full-screen plan, which is read at arm's length. */
export const largeText = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34 },
  body: { fontSize: 21, lineHeight: 28 },
});
