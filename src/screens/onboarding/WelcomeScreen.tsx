import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Heading } from '@/components/atomic/AppText';
import { Illustration } from '@/components/atomic/Illustration';
import { Column } from '@/components/atomic/Layout';
import { DisclaimerList } from '@/components/molecules/DisclaimerList';
import { SwitchCard } from '@/components/molecules/SwitchCard';
import { PrivacyPolicyLink } from '@/components/organisms/settings/PrivacyPolicyLink';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { disableSync } from '@/store/sync/syncThunks';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors, dark: isDark } = useAppTheme();
  const updateSettings = useUpdateSettings();
  const textStyle = [layout.centeredText, { color: colors.onBrand }];
  const dispatch = useAppDispatch();
  const defaultProvider = useServices().cloudProviders.find(({ signIn }) => !signIn);
  const provider = defaultProvider && t(`sync.providers.${defaultProvider.id}`);
  const [isSyncOn, setIsSyncOn] = useState(true);

  const acceptAction = useAsyncAction(
    'acceptDisclaimer',
    async () => {
      // Stored first, because the acceptance starts the default provider.
      if (!isSyncOn) {
        await dispatch(disableSync());
      }
      updateSettings({ hasAcceptedDisclaimer: true });
    },
    t('settings.saveFailed')
  );

  // The button is not pinned: on a small screen the disclaimer has to scroll past first.
  return (
    <ScreenFrame darkBackgroundColor={colors.brand}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <Column style={styles.introduction}>
          <Illustration name='pot' size={provider ? 96 : 148} />
          <Heading variant='displayMedium' style={textStyle}>
            {t('common.appName')}
          </Heading>
          <AppText style={textStyle}>{t('onboarding.tagline')}</AppText>
        </Column>
        <DisclaimerList />
        {provider && (
          <SwitchCard
            label={t('sync.enable', { provider })}
            hint={isSyncOn ? t('onboarding.syncOn', { provider }) : t('onboarding.syncOff')}
            isOn={isSyncOn}
            onChange={setIsSyncOn}
          />
        )}
        <ActionButton
          variant={isDark ? 'primary' : 'tonal'}
          label={t('onboarding.accept')}
          onPress={acceptAction.run}
        />
        <PrivacyPolicyLink />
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
