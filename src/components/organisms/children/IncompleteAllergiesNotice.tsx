import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { formatChildNames } from '@/presenters/formatters';

/** Renders nothing when the allergy lists of all `profiles` are complete. */
export function IncompleteAllergiesNotice({ profiles }: { profiles: ChildProfile[] }): ReactNode {
  const { t } = useTranslation();
  const incompleteProfiles = profiles.filter(profile => profile.isAllergyListIncomplete);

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
