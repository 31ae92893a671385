import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { getCandidateDevices } from '@/domain/medicines/deviceStock';
import { buildDeviceAssignment } from '@/domain/medicines/stockChanges';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { joinDetails } from '@/presenters/formatters';
import { formatMedicineLocation, formatMedicineStatus } from '@/presenters/medicinesText';
import type { DoseLog, Medicine } from '@/schemas/medicine';

/** Asks which device `dose` came from. It renders nothing when there is nothing to choose. */
export function UsedDeviceQuestion({ dose }: { dose: DoseLog }): ReactNode {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const now = useNow();
  const writeRecords = useWriteRecords();
  const medicines = useMedicines({ childId: dose.childId });
  const devices = getCandidateDevices(dose, medicines.data ?? []);
  const assignAction = useAsyncAction('assignDoseDevice', (device: Medicine) =>
    writeRecords(buildDeviceAssignment(dose, device))
  );

  return (
    devices.length > 0 && (
      <Column>
        <Column gap='none'>
          <AppText variant='titleSmall'>{t('emergency.timer.whichDevice')}</AppText>
          <Caption>{t('emergency.timer.whichDeviceHint')}</Caption>
        </Column>
        <ListGroup>
          {devices.map(device => (
            <ListRow
              key={device.id}
              title={device.name}
              description={joinDetails(
                formatMedicineLocation(device, medicines.data ?? []),
                formatMedicineStatus(device, now, dateFormatter)
              )}
              onPress={() => assignAction.run(device)}
            />
          ))}
        </ListGroup>
      </Column>
    )
  );
}
