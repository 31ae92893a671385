import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { MEDICINE_ICONS } from '@/components/molecules/medicineIcons';
import { Section } from '@/components/molecules/Section';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { getPlanMedicines } from '@/domain/emergency/planMedicines';
import { formatMedicineDetails, type PlanSource } from '@/presenters/emergencyText';

export function PlanMedicines({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const medicines = getPlanMedicines(source.medicines ?? [], source.now);

  return (
    medicines.length > 0 && (
      <Section title={t('emergency.medicines.title')}>
        <DuplicateRecordNotice records={medicines} />
        <ListGroup>
          {medicines.map(medicine => (
            <ListRow
              key={medicine.id}
              title={medicine.name}
              description={formatMedicineDetails(medicine, source)}
              leading={<IconBadge icon={MEDICINE_ICONS[medicine.kind]} tone='neutral' />}
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}
