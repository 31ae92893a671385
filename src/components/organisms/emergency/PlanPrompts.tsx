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
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { formatDrugName, type PlanSource } from '@/presenters/emergencyText';

import { SiblingContactsCards } from './SiblingContactsCards';

/** Prompts for missing plan data. A list that has not loaded is not reported as empty. */
export function PlanPrompts({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionCode } = useServices().deviceInfo;
  const updateSettings = useUpdateSettings();
  const isNumberConfirmed = useSetting('emergencyNumber') !== null;
  const { profile, plan, medicines, contacts, emergencyNumber, dateFormatter, now } = source;
  const { id: childId, name } = profile.child;

  return (
    <>
      {contacts?.length === 0 && (
        <StatusCard
          tone='info'
          icon='account-plus-outline'
          title={t('emergency.contacts.add')}
          description={t('emergency.contacts.addHint', { name })}
          onPress={() => navigation.navigate('EditContact', { childId })}
        />
      )}
      {contacts?.length === 0 && <SiblingContactsCards childId={childId} contacts={contacts} />}
      {medicines &&
        needsAnaphylaxisSteps(source) &&
        getAvailableDevices(medicines).length === 0 && (
          <StatusCard
            tone='info'
            icon='needle'
            title={t('emergency.medicines.addDevice', {
              name,
              drug: formatDrugName(plan.template),
            })}
            description={t('emergency.medicines.addDeviceHint')}
            onPress={() => navigation.navigate('EditMedicine', { childId })}
          />
        )}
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
