import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { formatList } from '@/translations/formatters';

/** Renders nothing when the allergy lists of all `profiles` are complete. */
export function IncompleteAllergiesNotice({ profiles }: { profiles: ChildProfile[] }): ReactNode {
  const { t } = useTranslation();
  const names = profiles
    .filter(profile => profile.isAllergyListIncomplete)
    .map(profile => profile.child.name);

  return (
    names.length > 0 && (
      <StatusCard
        tone='warning'
        icon='cloud-alert-outline'
        title={t('allergies.incompleteTitle')}
        description={t('allergies.incompleteDescription', { names: formatList(names) })}
      />
    )
  );
}
