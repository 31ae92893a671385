import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { isUnsavedDose, type AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { buildDeviceRelease } from '@/domain/medicines/stockChanges';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { formatDrugName, type PlanSource } from '@/presenters/emergencyText';
import { joinDetails } from '@/presenters/formatters';
import { formatLoggedAmount, formatLoggedDrug } from '@/presenters/medicinesText';
import type { DoseLog } from '@/schemas/medicine';
import { layout } from '@/styles/layout';

import { UsedDeviceQuestion } from './UsedDeviceQuestion';

function DeviceControls({ dose, source }: { dose: DoseLog; source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const drug = capitalizeText(formatDrugName(source.plan.template));
  const unassignAction = useAsyncAction('unassignDoseDevice', () =>
    writeRecords([
      buildUpdate(dose, { medicineId: null, drug, amount: '' }),
      ...buildDeviceRelease(dose, source.medicines ?? []).changes,
    ])
  );

  return dose.medicineId !== null && source.medicines ? (
    <ActionButton
      variant='outlined'
      label={t('emergency.timer.wrongDevice')}
      onPress={unassignAction.run}
    />
  ) : (
    <UsedDeviceQuestion dose={dose} />
  );
}

interface AdrenalineDoseCardProps {
  dose: AdrenalineDose;
  doseNumber: number;
  isPossibleDuplicate: boolean;
  source: PlanSource;
  onUndo: () => void;
}

export function AdrenalineDoseCard({
  dose,
  doseNumber: number,
  isPossibleDuplicate,
  source,
  onUndo,
}: AdrenalineDoseCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = source.dateFormatter.formatTime(dose.givenAt);
  const isStored = !isUnsavedDose(dose);
  const isSaving = !isStored && dose.status === 'saving';

  return (
    <ToneCard>
      <Row gap='none'>
        <View style={layout.fill}>
          <AppText variant='titleLarge'>{t('emergency.timer.dose', { number, time })}</AppText>
          <Caption>
            {joinDetails(
              formatLoggedDrug(dose.drug),
              formatLoggedAmount(dose),
              dose.givenBy,
              isPossibleDuplicate && t('emergency.duplicate.unconfirmed'),
              isStored && t('emergency.timer.saved'),
              isSaving && t('emergency.timer.saving')
            )}
          </Caption>
        </View>
        {isStored && (
          <IconAction
            icon='pencil-outline'
            label={t('emergency.timer.edit', { number })}
            onPress={() =>
              navigation.navigate('EditDoseLog', { childId: dose.childId, doseLogId: dose.id })
            }
          />
        )}
        {!isSaving && (
          <ActionButton
            variant='text'
            label={t('common.undo')}
            aria-label={t('emergency.timer.undo', { number })}
            onPress={onUndo}
          />
        )}
      </Row>
      {isStored && !isPossibleDuplicate && <DeviceControls dose={dose} source={source} />}
    </ToneCard>
  );
}
