import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import type { ChildProfile } from '@/domain/children/childProfile';

export function NoAllergiesNotice({ profile }: { profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: childId, name } = profile.child;

  return profile.isAllergyListIncomplete ? (
    <IncompleteAllergiesNotice profiles={[profile]} />
  ) : (
    <EmptyState
      picture='pot'
      title={t('allergies.none')}
      description={t('handover.noAllergies', { name })}
      action={{
        label: t('allergies.add'),
        onPress: () => navigation.navigate('EditAllergy', { childId }),
      }}
    />
  );
}
