import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { Illustration } from '@/components/atomic/Illustration';
import { Column } from '@/components/atomic/Layout';
import { DisclaimerList } from '@/components/molecules/DisclaimerList';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useUpdateSettings } from '@/hooks/useSettings';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors, dark: isDark } = useAppTheme();
  const updateSettings = useUpdateSettings();
  const textStyle = [layout.centeredText, { color: colors.onBrand }];

  // The button is not pinned: on a small screen the disclaimer has to scroll past first.
  return (
    <ScreenFrame darkBackgroundColor={colors.brand}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <Column style={styles.introduction}>
          <Illustration name='pot' size={148} />
          <Heading variant='displayMedium' style={textStyle}>
            {t('common.appName')}
          </Heading>
          <AppText style={textStyle}>{t('onboarding.tagline')}</AppText>
        </Column>
        <DisclaimerList />
        <ActionButton
          variant={isDark ? 'primary' : 'tonal'}
          label={t('onboarding.accept')}
          onPress={() => updateSettings({ hasAcceptedDisclaimer: true })}
        />
        <Caption style={textStyle}>{t('onboarding.privacy')}</Caption>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
});
