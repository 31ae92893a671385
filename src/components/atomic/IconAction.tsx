import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_TARGET, radius } from '@/styles/spacing';

import type { IconName } from './AppIcon';
import { ToneContext } from './AppText';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconAction({ icon, label, onPress, isDisabled }: IconActionProps): ReactNode {
  const colors = useAppTheme().tones[use(ToneContext)];
  return (
    <IconButton
      icon={icon}
      iconColor={colors.text}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Paper's container has `overflow: 'hidden'`, which clips `hitSlop`.
  button: {
    borderRadius: radius.pill,
    height: MIN_TOUCH_TARGET,
    margin: 0,
    width: MIN_TOUCH_TARGET,
  },
});
