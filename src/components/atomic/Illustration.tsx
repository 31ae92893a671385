import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BACKDROP_PATH, ILLUSTRATIONS, type IllustrationName } from '@/assets/illustrations';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** In a narrower window, a full-size illustration would move the action below it out of view. */
const MIN_FULL_SIZE_WINDOW_WIDTH = 360;
const MAX_COMPACT_SIZE = 96;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 168 }: IllustrationProps): ReactNode {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowWindow(MIN_FULL_SIZE_WINDOW_WIDTH);
  const svgSize = isNarrow ? Math.min(size, MAX_COMPACT_SIZE) : size;
  const fills = { surface: colors.surface, tint: colors.primaryContainer, solid: colors.primary };

  return (
    <View aria-hidden>
      <Svg width={svgSize} height={svgSize} viewBox='0 0 160 160'>
        <Path d={BACKDROP_PATH} fill={colors.primaryContainer} />
        {ILLUSTRATIONS[name].map(({ path, fill }) => (
          <Path
            key={path}
            d={path}
            fill={fill ? fills[fill] : 'none'}
            stroke={colors.primary}
            strokeWidth={3.5}
            strokeLinecap='round'
            strokeLinejoin='round'
          />
        ))}
      </Svg>
    </View>
  );
}
