import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius } from '@/styles/spacing';

/** Makes a recipe line without swaps pressable. Without `onPress` it renders only `children`. */
export function LineButton({
  onPress,
  children,
}: {
  onPress?: () => void;
  children: ReactNode;
}): ReactNode {
  return onPress ? (
    <TouchableRipple borderless role='button' onPress={() => onPress()} style={styles.button}>
      {children}
    </TouchableRipple>
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.small / 2, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
