import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { findToleratedForms } from '@/domain/children/toleratedForms';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatToleratedForm } from '@/presenters/allergyText';
import { formatList } from '@/presenters/formatters';
import type { Allergen } from '@/schemas/allergenKeys';

interface ToleratedFormsNoticeProps {
  profile: ChildProfile;
  /** The allergens of the warning that the notice stands beside. */
  allergens: Allergen[];
}

export function ToleratedFormsNotice({ profile, allergens }: ToleratedFormsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const forms = allergens.flatMap(allergen =>
    findToleratedForms(profile, allergen).map(form => formatToleratedForm(form, allergen, dates))
  );

  return (
    forms.length > 0 && (
      <StatusCard
        tone='info'
        icon='stethoscope'
        title={t('allergies.tolerated.note', {
          name: profile.child.name,
          forms: formatList(forms),
        })}
        description={t('allergies.tolerated.noteHint')}
      />
    )
  );
}
