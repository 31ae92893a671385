import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Row } from '@/components/atomic/Layout';
import { MEDICINE_ICONS } from '@/components/molecules/medicineIcons';
import { getDuplicateNumber } from '@/domain/medicines/groupMedicines';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { joinDetails } from '@/presenters/formatters';
import { formatMedicineLocation } from '@/presenters/medicinesText';
import type { Medicine } from '@/schemas/medicine';
import { layout } from '@/styles/layout';

const BADGE_SIZE = 56;

export function MedicineHeading({ medicine }: { medicine: Medicine }): ReactNode {
  const { t } = useTranslation();
  const { name, kind } = medicine;
  const { data: medicines = [] } = useMedicines({ childId: medicine.childId });
  const number = getDuplicateNumber(medicine, medicines);
  const kindLabel = t(`medicines.kinds.${kind}`);
  const details = joinDetails(
    kind !== 'other' && kindLabel !== name && kindLabel,
    formatMedicineLocation(medicine, medicines)
  );

  return (
    <Row gap='md'>
      <IconBadge icon={MEDICINE_ICONS[kind]} size={BADGE_SIZE} />
      <View style={layout.fill}>
        <Heading variant='headlineSmall' maxFontSizeMultiplier={1.4}>
          {name}
        </Heading>
        {details ? <Caption>{details}</Caption> : null}
        {number !== null && (
          <Caption variant='bodySmall'>{t('medicines.duplicate.hint', { number })}</Caption>
        )}
      </View>
    </Row>
  );
}
