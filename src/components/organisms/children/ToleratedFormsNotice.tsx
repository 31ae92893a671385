import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatToleratedNote } from '@/presenters/allergyText';
import type { Allergen } from '@/schemas/allergenKeys';

interface ToleratedFormsNoticeProps {
  profile: ChildProfile;
  /** The allergens of the warning that the notice accompanies. */
  allergens: Allergen[];
}

export function ToleratedFormsNotice({ profile, allergens }: ToleratedFormsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const note = formatToleratedNote(profile, allergens, useDateFormatter());

  return (
    note && (
      <StatusCard
        tone='info'
        icon='stethoscope'
        title={note}
        description={t('allergies.tolerated.noteHint')}
      />
    )
  );
}
