import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '@/components/atomic/AppText';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { Column, WrapRow } from '@/components/atomic/Layout';
import { buildDeviceAssignment, getCandidateDevices } from '@/domain/plans/adrenalineDoses';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import { joinDetails } from '@/translations/formatters';
import { formatExpiry } from '@/translations/medicineText';

/** Asks which device `dose` came from. It renders nothing when there is nothing to choose. */
export function UsedDeviceQuestion({ dose }: { dose: DoseLog }): ReactNode {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const writeRecords = useWriteRecords();
  const medicines = useRecords({ recordType: 'medicine', childId: dose.childId });
  const devices = getCandidateDevices(dose, medicines.data ?? []);
  const assignDevice = useAsyncAction((device: Medicine) =>
    writeRecords(buildDeviceAssignment(dose, device))
  );

  return (
    devices.length > 0 && (
      <Column>
        <Column gap='none'>
          <AppText variant='titleSmall'>{t('emergency.timer.whichDevice')}</AppText>
          <Caption>{t('emergency.timer.whichDeviceHint')}</Caption>
        </Column>
        <WrapRow>
          {devices.map(device => (
            <ChoiceChip
              key={device.id}
              role='button'
              label={joinDetails(
                device.name,
                device.location,
                device.expiry && formatExpiry(device.expiry, dateFormatter)
              )}
              onPress={() => assignDevice.run(device)}
            />
          ))}
        </WrapRow>
      </Column>
    )
  );
}
