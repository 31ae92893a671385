import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { DoubleTapExemption } from '@/components/atomic/DoubleTapGuard';
import { Grid, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { ReactionDraft } from '@/domain/diary/reaction';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { isRepeatedTap } from '@/domain/medicines/adrenalineDoses';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { useDrugName } from '@/hooks/emergency/usePlan';
import { useRecordAdrenaline } from '@/hooks/emergency/useRecordAdrenaline';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { layout } from '@/styles/layout';
import { iconSize, MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

import { MAX_LARGE_TEXT_SCALE } from './largeText';
import { EmergencyCallButton } from './PhoneCall';

const LABEL_KEYS_BY_DOSE_COUNT = ['recordFirst', 'recordSecond'] as const;

interface EmergencyActionsProps {
  childId: string;
  reactionDraft?: ReactionDraft;
}

/** The pinned buttons that record adrenaline and call for help. Neither waits for the database. */
export function EmergencyActions({ childId, reactionDraft }: EmergencyActionsProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { clock } = useServices();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const emergencyNumber = useEmergencyNumber();
  const drug = capitalizeText(useDrugName(childId));
  const { adrenalineDoses, timer } = useEpisodeDoses(childId);
  const recordAdrenaline = useRecordAdrenaline(childId, reactionDraft);
  const doseCount = adrenalineDoses.length - (timer?.possibleDuplicates.length ?? 0);
  const labelKey = LABEL_KEYS_BY_DOSE_COUNT[doseCount] ?? 'recordAnother';

  function recordDose(): void {
    const now = clock.getNow();
    if (isRepeatedTap(adrenalineDoses, now)) {
      showSnackbar({ text: t('emergency.timer.repeatedTap') });
    } else {
      showSnackbar(null);
      recordAdrenaline(now.toISOString(), adrenalineDoses.at(-1));
    }
    navigation.navigate('AdrenalineTimer', { childId, reactionDraft });
  }

  return (
    <DoubleTapExemption kind='emergency'>
      <Grid>
        <ToneCard tone='danger' padding='sm' onPress={recordDose} style={layout.grow}>
          <Row gap='xs' style={styles.doseButton}>
            <AppIcon name='timer-outline' color={tones.danger.text} size={iconSize.medium} />
            <AppText
              variant='titleSmall'
              maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
              style={[layout.shrink, layout.centeredText]}
            >
              {t(`emergency.timer.${labelKey}`, { drug })}
            </AppText>
          </Row>
        </ToneCard>
        <EmergencyCallButton emergencyNumber={emergencyNumber} />
      </Grid>
    </DoubleTapExemption>
  );
}

const styles = StyleSheet.create({
  doseButton: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET - spacing.sm },
});
