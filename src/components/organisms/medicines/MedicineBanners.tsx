import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { MEDICINE_STATUS_ICONS } from '@/components/molecules/medicineIcons';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getDevicePromptStart, listUnassignedDoses } from '@/domain/medicines/deviceStock';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import { listMedicineAlerts, type MedicineAlert } from '@/domain/medicines/medicineAlerts';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { combineResults } from '@/hooks/queryResult';
import { useChildName } from '@/hooks/useChildName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { joinDetails } from '@/presenters/formatters';
import {
  formatAlertTitle,
  formatLoggedDrug,
  formatMedicineLocation,
} from '@/presenters/medicinesText';
import type { DoseLog } from '@/schemas/medicine';

const COLLAPSED_BANNER_COUNT = 2;

function AlertBanner({ alert, now }: { alert: MedicineAlert; now: Date }): ReactNode {
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const { id: medicineId, childId } = alert.medicine;
  const location = formatMedicineLocation(alert.medicine, useMedicines().data ?? []);
  const childName = useChildName(childId);

  return (
    <StatusCard
      tone={alert.severity}
      icon={alert.kind === 'overdue' ? 'bell-outline' : MEDICINE_STATUS_ICONS[alert.status]}
      title={formatAlertTitle(alert, now, dateFormatter)}
      description={joinDetails(childName, location)}
      onPress={() => navigation.navigate('Medicine', { childId, medicineId })}
    />
  );
}

function UnassignedDoseBanner({ dose, now }: { dose: DoseLog; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: doseLogId, childId, drug, givenAt } = dose;
  const name = useChildName(childId);
  const time = useDateFormatter().formatDateTime(givenAt, now);

  return (
    <StatusCard
      tone='warning'
      icon='help-circle-outline'
      title={t('medicines.banners.unknownDevice', { name })}
      description={t('medicines.banners.unknownDeviceHint', {
        dose: joinDetails(formatLoggedDrug(drug), time),
      })}
      onPress={() => navigation.navigate('EditDoseLog', { childId, doseLogId })}
    />
  );
}

interface ExpandButtonProps {
  hiddenAlerts: MedicineAlert[];
  onPress: () => void;
}

function ExpandButton({ hiddenAlerts, onPress }: ExpandButtonProps): ReactNode {
  const { t } = useTranslation();
  const urgentCount = hiddenAlerts.filter(alert => alert.severity === 'danger').length;
  return (
    <ActionButton
      variant={urgentCount > 0 ? 'emergencyTonal' : 'text'}
      icon='chevron-down'
      label={t(`medicines.banners.${urgentCount > 0 ? 'showMoreUrgent' : 'showMore'}`, {
        hiddenCount: hiddenAlerts.length,
        urgentCount,
      })}
      onPress={onPress}
    />
  );
}

export function MedicineBanners(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const medicines = useMedicines();
  const doses = useRecords({ recordType: 'doseLog', minSortKey: getDoseRangeStart(now) });
  const adrenalineDoses = useRecords({
    recordType: 'doseLog',
    minSortKey: getDevicePromptStart(now),
    fieldValues: { isAdrenaline: true },
  });
  const unassignedDoses = listUnassignedDoses(
    adrenalineDoses.data ?? [],
    medicines.data ?? [],
    now
  );

  const alerts = listMedicineAlerts(medicines.data ?? [], doses.data, now);
  // The button is as tall as a banner, so it replaces at least two.
  const isCollapsible = alerts.length > COLLAPSED_BANNER_COUNT + 1;
  const visibleCount = isCollapsible && !isExpanded ? COLLAPSED_BANNER_COUNT : alerts.length;

  return (
    <>
      {alerts.slice(0, visibleCount).map(alert => (
        <AlertBanner key={`${alert.medicine.id}.${alert.kind}`} alert={alert} now={now} />
      ))}
      {isCollapsible && !isExpanded && (
        <ExpandButton
          hiddenAlerts={alerts.slice(visibleCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isCollapsible && isExpanded && (
        <ActionButton
          variant='text'
          icon='chevron-up'
          label={t('medicines.banners.showFewer')}
          onPress={() => setIsExpanded(false)}
        />
      )}
      {unassignedDoses.map(dose => (
        <UnassignedDoseBanner key={dose.id} dose={dose} now={now} />
      ))}
      <PartialResultNotice
        title={t('medicines.banners.loadFailed')}
        result={combineResults({ medicines, doses, adrenalineDoses })}
      />
    </>
  );
}
