import type { MD3Theme } from 'react-native-paper';

import { fonts } from './fonts';
import { darkPalette, lightPalette, type Palette } from './palettes';

/** A decorative fill behind a picture. It has no meaning. */
export type Backdrop = 'sand' | 'mint' | 'sky' | 'lilac';

/**
 * The meaning of a card, chip or badge. `primary` marks actions and selection and is never a
 * verdict on food; a food with no match is `neutral`. `changed` marks a substituted ingredient.
 */
export type Tone =
  | 'plain'
  | 'primary'
  | 'neutral'
  | 'info'
  | 'infoOutlined'
  | 'infoSolid'
  | 'warning'
  | 'danger'
  | 'emergency'
  | 'changed'
  | Backdrop;

interface ToneColors {
  fill: string;
  border: string;
  text: string;
  secondaryText: string;
  icon: string;
}

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  tones: Record<Tone, ToneColors>;
}

function createTone(fill: string, text: string, icon = text): ToneColors {
  return { fill, border: fill, text, secondaryText: text, icon };
}

function createTones(palette: Palette): AppTheme['tones'] {
  return {
    plain: {
      fill: palette.surface,
      border: palette.outlineVariant,
      text: palette.onBackground,
      secondaryText: palette.onSurfaceVariant,
      icon: palette.primary,
    },
    primary: createTone(palette.primaryContainer, palette.onPrimaryContainer),
    neutral: createTone(palette.surfaceVariant, palette.onNeutralContainer),
    info: createTone(palette.infoContainer, palette.onInfoContainer),
    infoOutlined: {
      ...createTone(palette.surface, palette.onInfoContainer),
      border: palette.onInfoContainer,
    },
    infoSolid: createTone(palette.info, palette.onInfo),
    warning: createTone(palette.warningContainer, palette.onWarningContainer, palette.warning),
    danger: createTone(palette.errorContainer, palette.onErrorContainer, palette.error),
    emergency: createTone(palette.emergency, palette.onEmergency),
    changed: createTone(palette.lilac, palette.onLilac),
    sand: createTone(palette.sand, palette.onBackground),
    mint: createTone(palette.mint, palette.onBackground),
    sky: createTone(palette.sky, palette.onBackground),
    lilac: createTone(palette.lilac, palette.onBackground),
  };
}

function createColors(palette: Palette, inversePalette: Palette): AppTheme['colors'] {
  return {
    ...palette,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.onPrimaryContainer,
    tertiary: palette.primary,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.primaryContainer,
    onTertiaryContainer: palette.onPrimaryContainer,
    onSurface: palette.onBackground,
    surfaceDisabled: `${palette.onBackground}1F`,
    onSurfaceDisabled: `${palette.onBackground}61`,
    inverseSurface: inversePalette.surfaceVariant,
    inverseOnSurface: inversePalette.onBackground,
    inversePrimary: inversePalette.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#0A100B99',
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.raisedSurface,
      level3: palette.raisedSurface,
      level4: palette.surfaceVariant,
      level5: palette.surfaceVariant,
    },
  };
}

// Paper's Babel plugin has no mapping for `MD3LightTheme`, so importing it bundles all of Paper.
const BASE_THEME = {
  version: 3,
  isV3: true,
  roundness: 4,
  animation: { scale: 1 },
  fonts,
} as const;

export const lightTheme: AppTheme = {
  ...BASE_THEME,
  dark: false,
  colors: createColors(lightPalette, darkPalette),
  tones: createTones(lightPalette),
};

export const darkTheme: AppTheme = {
  ...BASE_THEME,
  dark: true,
  colors: createColors(darkPalette, lightPalette),
  tones: createTones(darkPalette),
};
