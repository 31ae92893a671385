import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Picture } from '@/components/atomic/Picture';
import { ListRow } from '@/components/molecules/ListRow';
import { useChildName } from '@/hooks/useChildName';
import type { Medicine } from '@/schemas/medicine';

interface AntihistamineShortcutProps {
  medicine: Medicine;
  variant: 'button' | 'listRow';
}

/** Opens the dose form with `medicine` selected. */
export function AntihistamineShortcut({
  medicine,
  variant,
}: AntihistamineShortcutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: medicineId, childId } = medicine;
  const name = useChildName(childId);
  const title = t('home.today.medicineTitle', { name, medicine: medicine.name });
  const label = t('home.today.logLabel', { title });
  const openDoseForm = (): void => navigation.navigate('EditDoseLog', { childId, medicineId });

  return variant === 'button' ? (
    <ActionButton variant='text' icon='plus' label={label} onPress={openDoseForm} />
  ) : (
    <ListRow
      title={label}
      description={t('home.tools.antihistamineHint', { name })}
      leading={<Picture name='medicines' backdrop='sky' />}
      onPress={openDoseForm}
    />
  );
}
