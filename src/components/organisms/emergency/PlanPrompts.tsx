import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { isKnownCountry } from '@/domain/emergency/emergencyNumbers';
import { needsAnaphylaxisSteps } from '@/domain/emergency/planSections';
import { getAvailableDevices } from '@/domain/medicines/deviceStock';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { formatDrugName, type PlanSource } from '@/presenters/emergencyText';

import { ContactPrompt } from './ContactPrompt';

function DevicePrompt({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, plan, medicines } = source;
  const { id: childId, name } = profile.child;

  if (!medicines || !needsAnaphylaxisSteps(source) || getAvailableDevices(medicines).length > 0) {
    return null;
  }
  // A new record would leave the used device's banner on Home.
  const usedDevice = medicines.find(isAdrenalineDevice);
  const textKey = usedDevice ? 'replaceDevice' : 'addDevice';
  return (
    <StatusCard
      tone='info'
      icon='needle'
      title={t(`emergency.medicines.${textKey}`, { name, drug: formatDrugName(plan.template) })}
      description={t(`emergency.medicines.${textKey}Hint`)}
      onPress={() =>
        usedDevice
          ? navigation.navigate('ReplaceMedicine', { childId, medicineId: usedDevice.id })
          : navigation.navigate('EditMedicine', { childId })
      }
    />
  );
}

/** Prompts for missing plan data. A list that has not loaded is not reported as empty. */
export function PlanPrompts({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionCode } = useServices().deviceInfo;
  const updateSettings = useUpdateSettings();
  const isNumberConfirmed = useSetting('emergencyNumber') !== null;
  const { profile, plan, contacts, emergencyNumber, dateFormatter, now } = source;
  const { id: childId, name } = profile.child;

  return (
    <>
      <ContactPrompt child={profile.child} contacts={contacts} />
      <DevicePrompt source={source} />
      {plan.reviewDate !== null && plan.reviewDate <= toCalendarDate(now) && (
        <StatusCard
          tone='info'
          icon='calendar-alert'
          title={t('emergency.reviewDue', { date: dateFormatter.formatDate(plan.reviewDate) })}
          description={t('emergency.reviewOverdueHint', { name })}
          onPress={() => navigation.navigate('EditPlanDetails', { childId })}
        />
      )}
      {!isNumberConfirmed && (
        <StatusCard
          tone='info'
          icon='phone-alert-outline'
          title={t('emergency.number.confirmTitle', { number: emergencyNumber })}
          description={t(
            `emergency.number.${isKnownCountry(regionCode) ? 'confirmDescription' : 'unknownRegion'}`
          )}
        >
          <ButtonRow>
            <ActionButton
              variant='outlined'
              label={t('emergency.number.change')}
              onPress={() => navigation.navigate('EditEmergencyNumber')}
            />
            <ActionButton
              label={t('emergency.number.confirm', { number: emergencyNumber })}
              onPress={() => updateSettings({ emergencyNumber })}
            />
          </ButtonRow>
        </StatusCard>
      )}
    </>
  );
}
