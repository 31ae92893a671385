import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { EmptyState } from '@/components/molecules/EmptyState';
import { EmergencyCallButton } from '@/components/organisms/emergency/PhoneCall';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { useEmergencyNumberWithoutStore } from '@/hooks/emergency/useEmergencyNumber';
import { useServices } from '@/hooks/useServices';
import { formatDrugName } from '@/presenters/emergencyText';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

interface FailureScreenProps {
  kind: 'startup' | 'crash';
  onRetry: () => void;
}

/** Renders without the store and the navigator, either of which may be what failed. */
export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi, deviceInfo } = useServices();
  const emergencyNumber = useEmergencyNumberWithoutStore();
  const drug = formatDrugName(getRegionDefaults(deviceInfo.regionCode).template);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <EmptyState
          picture='error'
          title={t(`failure.${kind}.title`)}
          description={t(`failure.${kind}.description`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
      <ToneCard tone='danger' style={styles.emergencyCard}>
        <AppText variant='titleSmall' maxFontSizeMultiplier={1.5}>
          {t('emergency.failureAdvice', { drug })}
        </AppText>
        <EmergencyCallButton emergencyNumber={emergencyNumber} />
      </ToneCard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  emergencyCard: { margin: spacing.lg },
});
