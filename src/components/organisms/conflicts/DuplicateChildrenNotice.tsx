import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { formatChildNames } from '@/presenters/formatters';

/** Renders nothing unless one of `profiles` may be a child who was added twice. */
export function DuplicateChildrenNotice({ profiles }: { profiles: ChildProfile[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicateProfiles = profiles.filter(profile => profile.hasDuplicate);

  return (
    duplicateProfiles.length > 0 && (
      <StatusCard
        tone='warning'
        icon='account-multiple-outline'
        title={t('allergies.incompleteTitle')}
        description={t('duplicates.noticeDescription', {
          names: formatChildNames(duplicateProfiles),
        })}
        onPress={() => navigation.navigate('DuplicateChildren')}
      />
    )
  );
}
