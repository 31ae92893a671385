import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { PictureName } from '@/assets/pictures';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize, MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Picture } from './Picture';

/** Equals the label's line height, so that a picture does not increase the chip's height. */
const PICTURE_SIZE = 18;

export interface StatusChipProps {
  tone: Tone;
  icon?: IconName;
  picture?: PictureName;
  label: string;
}

export function StatusChip({ tone, icon, picture, label }: StatusChipProps): ReactNode {
  const { fill, border, text } = useAppTheme().tones[tone];
  return (
    <Row gap='xs' style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {icon && <AppIcon name={icon} color={text} size={iconSize.small} />}
      {picture && <Picture name={picture} size={PICTURE_SIZE} />}
      <AppText variant='labelMedium' style={[layout.shrink, { color: text }]}>
        {label}
      </AppText>
    </Row>
  );
}

interface ChipButtonProps extends StatusChipProps {
  onPress: () => void;
}

/** A `StatusChip` whose touch target extends above and below its row. */
export function ChipButton({ onPress, ...chipProps }: ChipButtonProps): ReactNode {
  return (
    <TouchableRipple borderless role='button' onPress={() => onPress()} style={styles.button}>
      <StatusChip {...chipProps} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.pill,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.md,
  },
  chip: {
    alignSelf: 'flex-start',
    borderRadius: radius.card,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
