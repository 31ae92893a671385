import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/molecules/fields/fieldProps';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { parsePhoneNumber } from '@/domain/emergency/phoneNumber';
import { useServices } from '@/hooks/useServices';

/** Warns about a number that may dial wrongly. The warning does not prevent saving. */
export function PhoneNumberField<TValues extends FieldValues, TOutput>(
  props: FieldProps<TValues, TOutput>
): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const text: string = useWatch({ control: props.control, name: props.name });
  const { dialString, warning } = parsePhoneNumber(text, deviceInfo.regionCode);

  return (
    <>
      <TextField {...props} inputMode='tel' />
      {warning !== null && dialString !== '' && (
        <StatusCard
          tone='warning'
          icon='phone-alert-outline'
          title={t(`emergency.phoneWarnings.${warning}`)}
          description={t('emergency.phoneWarnings.description', { dialString })}
        />
      )}
    </>
  );
}
