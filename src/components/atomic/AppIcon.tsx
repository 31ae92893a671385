import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { iconSize } from '@/styles/spacing';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  color: string | undefined;
  size?: number;
}

/** An icon is decorative: the adjacent text or the control's label carries its meaning. */
export function AppIcon({ name, color, size = iconSize.large }: AppIconProps): ReactNode {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
