import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/atomic/Picture';
import { ExtraDoseChip } from '@/components/organisms/oit/ExtraDoseChip';
import { FoodBadge } from '@/components/organisms/trials/FoodBadge';
import type { AsNeededItem } from '@/domain/home/asNeededMedicines';
import type { DoseItem } from '@/domain/home/todayItems';
import { useChildName } from '@/hooks/useChildName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import {
  formatAsNeededStatus,
  formatDoseItemStatus,
  formatDoseItemTitle,
} from '@/presenters/homeText';

import { TodayRow } from './TodayRow';

export function DoseRow({ item, now }: { item: DoseItem; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const { source } = item;
  const { id, childId } = source;
  const title = formatDoseItemTitle(item, useChildName(childId));
  const isPlan = source.recordType === 'oitPlan';

  function openSource(): void {
    if (isPlan) {
      navigation.navigate('OitPlan', { childId, planId: id });
    } else {
      navigation.navigate('Medicine', { childId, medicineId: id });
    }
  }

  function openDoseForm(): void {
    if (isPlan) {
      navigation.navigate('EditOitDose', { childId, planId: id });
    } else {
      navigation.navigate('EditDoseLog', { childId, medicineId: id });
    }
  }

  return (
    <TodayRow
      leading={
        isPlan ? <FoodBadge food={source.food} /> : <Picture name='medicines' backdrop='sky' />
      }
      title={title}
      description={formatDoseItemStatus(item, dateFormatter, now)}
      onPress={openSource}
      action={
        item.isLoggable && {
          label: t('home.today.log'),
          'aria-label': t('home.today.logLabel', { title }),
          onPress: openDoseForm,
        }
      }
    >
      {isPlan && item.hasExtraDose && <ExtraDoseChip dailyDoseCount={source.dailyDoseCount} />}
    </TodayRow>
  );
}

/** Has no action, because a row's Log button marks a scheduled dose that is unrecorded. */
export function AsNeededRow({ item, now }: { item: AsNeededItem; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const { lastDose, medicine } = item;
  const { id: doseLogId, childId, drug } = lastDose;
  const name = useChildName(childId);

  return (
    <TodayRow
      leading={<Picture name='medicines' backdrop='sky' />}
      title={t('home.today.medicineTitle', { name, medicine: drug })}
      description={formatAsNeededStatus(item, dateFormatter, now)}
      onPress={() =>
        medicine
          ? navigation.navigate('Medicine', { childId, medicineId: medicine.id })
          : navigation.navigate('EditDoseLog', { childId, doseLogId })
      }
    />
  );
}
