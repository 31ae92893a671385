import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { Caption, Heading } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListCard } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { IntroductionCard } from '@/components/organisms/trials/IntroductionCard';
import { LadderCard } from '@/components/organisms/trials/LadderCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { combineResults } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords, useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function FoodTrialsScreen({ navigation, route }: ScreenProps<'FoodTrials'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { name } = useChildProfile(childId).child;
  const now = useNow();
  const query = { recordType: 'foodTrial', childId, order: 'descending' } as const;
  const introductionsResult = usePagedRecords({ ...query, fieldValues: { kind: 'intro' } });
  const result = combineResults({
    introductions: introductionsResult,
    ladders: useRecords({ ...query, fieldValues: { kind: 'ladder' } }),
  });
  const addLadderAction: ActionButtonProps = {
    variant: 'outlined',
    icon: 'stairs',
    label: t('trials.ladder.add'),
    onPress: () => navigation.navigate('EditFoodTrial', { childId, kind: 'ladder' }),
  };
  const title = t('trials.title', { name });

  return (
    <QueryScreen title={title} result={result}>
      {({ introductions, ladders }) => (
        <ListTemplate
          title={title}
          header={
            introductions.length + ladders.length > 0 && (
              <>
                <ListCard
                  title={t('trials.history.title')}
                  description={t('trials.history.summary', { name })}
                  leading={<IconBadge icon='view-grid-outline' />}
                  onPress={() => navigation.navigate('AllergenHistory', { childId })}
                />
                {ladders.length > 0 && (
                  <Section title={t('trials.kinds.ladder.listTitle')}>
                    {ladders.map(trial => (
                      <LadderCard key={trial.id} trial={trial} />
                    ))}
                  </Section>
                )}
                <ActionButton {...addLadderAction} />
                <Heading>{t('trials.kinds.intro.listTitle')}</Heading>
              </>
            )
          }
          result={{ ...introductionsResult, isIncomplete: result.isIncomplete }}
          renderItem={trial => <IntroductionCard trial={trial} now={now} />}
          emptyState={
            ladders.length > 0 ? (
              <Caption>{t('trials.empty.introductions', { name })}</Caption>
            ) : (
              <EmptyState
                picture='ladder'
                title={t('trials.empty.title')}
                description={t('trials.empty.description', { name })}
                action={addLadderAction}
              />
            )
          }
          addButton={{
            label: t('trials.firstTaste.add'),
            onPress: () => navigation.navigate('FirstTaste', { childId }),
          }}
        />
      )}
    </QueryScreen>
  );
}
