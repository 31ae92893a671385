import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useChildProfiles } from '@/hooks/useFamily';
import type { Child } from '@/schemas/child';
import { fontFamily } from '@/styles/fonts';

const AVATAR_TONES = ['primary', 'info', 'neutral'] as const;

export function ChildAvatar({ child, size = 40 }: { child: Child; size?: number }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const childIndex = useChildProfiles().findIndex(profile => profile.child.id === child.id);
  const { fill, text } = tones[AVATAR_TONES[childIndex % AVATAR_TONES.length] ?? 'primary'];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const [photoName] = child.photoNames;
  const [initial] = child.name.toUpperCase();

  if (photoName) {
    const label = t('children.photoLabel', { name: child.name });
    return <RecordPhoto photoName={photoName} label={label} style={shape} />;
  }
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: fill }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: text, fontSize: size * 0.45 }]}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fontFamily.serif },
});
