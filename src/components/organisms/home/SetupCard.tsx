import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { IconAction } from '@/components/atomic/IconAction';
import { Row, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { listSetupTasks, type SetupTask } from '@/domain/home/setupTasks';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { combineResults } from '@/hooks/queryResult';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { layout } from '@/styles/layout';

export function SetupCard({ profile }: { profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const updateSettings = useUpdateSettings();
  const dismissedChildIds = useSetting('dismissedSetupChildIds');
  const { id: childId, name } = profile.child;
  const { data, isIncomplete } = combineResults({
    medicines: useMedicines(),
    contacts: useRecords({ recordType: 'contact', childId }),
  });
  const tasks =
    data && !isIncomplete ? listSetupTasks(profile, data.medicines, data.contacts.length, now) : [];
  if (tasks.length === 0 || dismissedChildIds.includes(childId)) {
    return null;
  }

  const taskHandlers: Record<SetupTask, () => void> = {
    device: () => navigation.navigate('EditMedicine', { childId, kind: 'autoInjector' }),
    contact: () => navigation.navigate('EditContact', { childId }),
    weight: () => navigation.navigate('EditChild', { childId, shouldFocusWeight: true }),
  };

  return (
    <ToneCard tone='sand'>
      <Row>
        <View style={layout.fill}>
          <Heading>{t('home.setup.title')}</Heading>
          <Caption>{t('home.setup.description', { name })}</Caption>
        </View>
        <IconAction
          icon='close'
          label={t('home.setup.dismiss')}
          onPress={() =>
            updateSettings({ dismissedSetupChildIds: [...dismissedChildIds, childId] })
          }
        />
      </Row>
      <WrapRow>
        {tasks.map(task => (
          <ChoiceChip
            key={task}
            role='button'
            icon='plus'
            label={t(`home.setup.tasks.${task}`)}
            onPress={taskHandlers[task]}
          />
        ))}
      </WrapRow>
    </ToneCard>
  );
}
