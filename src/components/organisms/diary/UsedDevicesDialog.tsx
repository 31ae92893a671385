import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ChoiceCards } from '@/components/molecules/ChoiceCards';
import { joinDetails } from '@/presenters/formatters';
import { formatMedicineLocation } from '@/presenters/medicinesText';
import type { Medicine } from '@/schemas/medicine';

const ANSWERS = ['used', 'unused'] as const;

interface UsedDevicesDialogProps {
  ownerName: string;
  devices: Medicine[];
  /** All of the owner's medicines, among which identical `devices` are numbered. */
  medicines: Medicine[];
  onConfirm: (unusedDeviceIds: string[]) => void;
  onDismiss: () => void;
}

/** Asks whether each device was really used, before its dose moves to another child. */
export function UsedDevicesDialog({
  ownerName,
  devices,
  medicines,
  onConfirm,
  onDismiss,
}: UsedDevicesDialogProps): ReactNode {
  const { t } = useTranslation();
  const [answersById, setAnswersById] = useState<Record<string, (typeof ANSWERS)[number]>>({});
  const unusedDeviceIds = devices.map(({ id }) => id).filter(id => answersById[id] === 'unused');

  return (
    <AppDialog
      title={t('diary.move.devices.title', { name: ownerName, count: devices.length })}
      action={{ label: t('diary.move.confirm'), onPress: () => onConfirm(unusedDeviceIds) }}
      onDismiss={onDismiss}
    >
      {devices.map(device => {
        const label = joinDetails(device.name, formatMedicineLocation(device, medicines));
        return (
          <Column key={device.id}>
            <AppText isSecondary>{label}</AppText>
            <ChoiceCards
              label={label}
              value={answersById[device.id] ?? 'used'}
              onChange={answer => setAnswersById({ ...answersById, [device.id]: answer })}
              options={ANSWERS.map(value => ({
                value,
                label: t(`diary.move.devices.${value}`),
                description: t(`diary.move.devices.${value}Hint`),
              }))}
            />
          </Column>
        );
      })}
    </AppDialog>
  );
}
