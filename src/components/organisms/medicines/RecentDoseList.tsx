import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/molecules/Section';
import { MEDICINE_DOSE_LIMIT } from '@/database/queries/recentDoses';
import { isDoseOfMedicine } from '@/domain/medicines/doses';
import { useRecentDoses } from '@/hooks/medicines/useRecentDoses';
import { useNow } from '@/hooks/useNow';
import type { Medicine } from '@/schemas/medicine';

import { DoseLogCard } from './DoseLogCard';

export function RecentDoseList({ medicine }: { medicine: Medicine }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { data: recentDoses = [] } = useRecentDoses(medicine.childId);
  const doses = recentDoses.filter(dose => isDoseOfMedicine(dose, medicine));

  return (
    doses.length > 0 && (
      <Section title={t('medicines.details.recentDoses')}>
        {doses.slice(0, MEDICINE_DOSE_LIMIT).map(dose => (
          <DoseLogCard key={dose.id} dose={dose} now={now} />
        ))}
      </Section>
    )
  );
}
