import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption, Heading } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { MEDICINE_ICONS } from '@/components/molecules/medicineIcons';
import { PhoneCall } from '@/components/organisms/emergency/PhoneCall';
import { getDeviceTextKey } from '@/domain/emergency/planMedicines';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { useDrugName } from '@/hooks/emergency/usePlan';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Child } from '@/schemas/child';

/** In a narrower window, a description above the buttons pushes one out of the viewport. */
const MIN_WINDOW_WIDTH = 190;

interface ReactionEmergencyCardProps {
  child: Child;
  /** Rewords the card, so that it does not read as a question about the recorded reaction. */
  isPastEntry: boolean;
  onOpenSteps: () => void;
}

export function ReactionEmergencyCard({
  child,
  isPastEntry,
  onOpenSteps,
}: ReactionEmergencyCardProps): ReactNode {
  const { t } = useTranslation();
  const number = useEmergencyNumber();
  const drug = useDrugName(child.id);
  const { data: medicines = [] } = useMedicines({ childId: child.id });
  const hasNasalSpray = medicines.some(medicine => medicine.kind === 'nasalSpray');
  const deviceTextKey = hasNasalSpray ? getDeviceTextKey(medicines) : 'autoInjector';
  const textKey = isPastEntry ? 'pastEntry' : 'currentEntry';
  const isNarrow = useIsNarrowWindow(MIN_WINDOW_WIDTH);
  const description = (
    <Caption maxFontSizeMultiplier={1.5}>
      {t(`diary.emergency.${textKey}.description`, { name: child.name })}
    </Caption>
  );

  function openSteps(): void {
    Keyboard.dismiss();
    onOpenSteps();
  }

  return (
    <ToneCard tone='danger'>
      <View>
        <Heading maxFontSizeMultiplier={1.5}>{t(`diary.emergency.${textKey}.title`)}</Heading>
        {!isNarrow && description}
      </View>
      <ActionButton
        variant='emergency'
        icon={deviceTextKey === 'generic' ? 'medical-bag' : MEDICINE_ICONS[deviceTextKey]}
        label={t(`diary.emergency.give.${deviceTextKey}`, { drug })}
        onPress={openSteps}
      />
      <PhoneCall phone={number}>
        {startCall => (
          <ActionButton
            variant='emergency'
            icon='phone'
            label={t('diary.emergency.call', { number })}
            onPress={startCall}
          />
        )}
      </PhoneCall>
      {isNarrow && description}
    </ToneCard>
  );
}
