import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { DuplicateChildrenNotice } from '@/components/organisms/conflicts/DuplicateChildrenNotice';
import type { ChildProfile } from '@/domain/children/childProfile';
import { formatChildNames } from '@/presenters/formatters';

/** Renders nothing when the allergy lists of all `profiles` are complete. */
export function IncompleteAllergiesNotice({ profiles }: { profiles: ChildProfile[] }): ReactNode {
  const { t } = useTranslation();
  const incompleteProfiles = profiles.filter(profile => profile.isAllergyListIncomplete);
  if (incompleteProfiles.length > 0 && incompleteProfiles.every(profile => profile.hasDuplicate)) {
    return <DuplicateChildrenNotice profiles={incompleteProfiles} />;
  }

  return (
    incompleteProfiles.length > 0 && (
      <StatusCard
        tone='warning'
        icon='cloud-alert-outline'
        title={t('allergies.incompleteTitle')}
        description={t('allergies.incompleteDescription', {
          names: formatChildNames(incompleteProfiles),
        })}
      />
    )
  );
}
