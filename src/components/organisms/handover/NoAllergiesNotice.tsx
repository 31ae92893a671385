import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import type { ChildProfile } from '@/domain/children/childProfile';

export function NoAllergiesNotice({ profile }: { profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: childId, name } = profile.child;

  return profile.isAllergyListIncomplete ? (
    <IncompleteAllergiesNotice profiles={[profile]} />
  ) : (
    <StatusCard
      tone='info'
      icon='information-outline'
      title={t('handover.noAllergies.title')}
      description={t('handover.noAllergies.description', { name })}
      onPress={() => navigation.navigate('EditAllergy', { childId })}
    />
  );
}
