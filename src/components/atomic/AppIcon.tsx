import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { CUSTOM_ICON_PATHS } from '@/assets/customIcons';
import { iconSize } from '@/styles/spacing';

type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;

export type IconName = MaterialDesignIconsIconName | CustomIconName;

interface AppIconProps {
  name: IconName;
  color: string | undefined;
  size?: number;
}

function isCustomIconName(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}

/** An icon is decorative: the adjacent text or the control's label carries its meaning. */
export function AppIcon({ name, color, size = iconSize.large }: AppIconProps): ReactNode {
  if (!isCustomIconName(name)) {
    return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='0 0 24 24'>
        <Path
          d={CUSTOM_ICON_PATHS[name]}
          fill='none'
          stroke={color}
          strokeWidth={1.9}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      </Svg>
    </View>
  );
}
