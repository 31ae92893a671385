import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, type IconName } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { iconSize } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

export interface StatusCardProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  description?: string;
  /** Uses the large serif title of a screen's main result. */
  isProminent?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** A notice, banner or result: a tone, always with an icon and text. */
export function StatusCard({
  tone,
  icon,
  title,
  description,
  isProminent,
  trailing,
  onPress,
  children,
}: StatusCardProps): ReactNode {
  const colors = useAppTheme().tones[tone];
  return (
    <ToneCard tone={tone} padding={isProminent ? 'lg' : 'md'} gap='md' onPress={onPress}>
      <Row gap='md'>
        <AppIcon
          name={icon}
          color={colors.icon}
          size={isProminent ? iconSize.extraLarge : iconSize.large}
        />
        <View style={layout.fill}>
          {title ? (
            <AppText variant={isProminent ? 'headlineSmall' : 'titleSmall'}>{title}</AppText>
          ) : null}
          {description ? <Caption>{description}</Caption> : null}
        </View>
        {trailing}
        {onPress && <AppIcon name='chevron-right' color={colors.text} />}
      </Row>
      {children}
    </ToneCard>
  );
}
