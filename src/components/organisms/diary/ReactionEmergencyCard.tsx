import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption, Heading } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { PhoneCall } from '@/components/organisms/emergency/PhoneCall';
import { MEDICINE_ICONS } from '@/components/organisms/medicines/medicineIcons';
import { getDeviceWording } from '@/domain/plans/planMedicines';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import type { Child } from '@/schemas/child';
import type { Medicine } from '@/schemas/medicine';

interface ReactionEmergencyCardProps {
  child: Child;
  medicines: Medicine[];
  onOpenSteps: () => void;
}

export function ReactionEmergencyCard({
  child,
  medicines,
  onOpenSteps,
}: ReactionEmergencyCardProps): ReactNode {
  const { t } = useTranslation();
  const number = useEmergencyNumber();
  const deviceKind = getDeviceWording(medicines) === 'nasalSpray' ? 'nasalSpray' : 'autoInjector';

  function openSteps(): void {
    Keyboard.dismiss();
    onOpenSteps();
  }

  return (
    <ToneCard tone='danger'>
      <View>
        <Heading maxFontSizeMultiplier={1.5}>{t('diary.emergency.title')}</Heading>
        <Caption maxFontSizeMultiplier={1.5}>
          {t('diary.emergency.description', { name: child.name })}
        </Caption>
      </View>
      <ActionButton
        variant='emergency'
        icon={MEDICINE_ICONS[deviceKind]}
        label={t(`diary.emergency.give.${deviceKind}`)}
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
    </ToneCard>
  );
}
