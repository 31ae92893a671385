import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/molecules/ListRow';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { QueryView } from '@/components/molecules/QueryView';
import { Section } from '@/components/molecules/Section';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { AllergenHistoryRow } from '@/components/organisms/trials/AllergenHistoryRow';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { HISTORY_GROUPS, getAllergenHistories } from '@/domain/trials/allergenHistory';
import { useHistoryRecords } from '@/hooks/trials/useHistoryRecords';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/screens/routes';

export function AllergenHistoryScreen({ route }: ScreenProps<'AllergenHistory'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const { name } = profile.child;
  const now = useNow();
  const result = useHistoryRecords(childId);
  const allHistories = result.data && getAllergenHistories(profile.allergies, result.data);

  return (
    <ScreenTemplate title={t('trials.history.screenTitle', { name })}>
      <IncompleteAllergiesNotice profiles={[profile]} />
      {result.data && (
        <PartialResultNotice title={t('trials.entries.loadFailed')} result={result} />
      )}
      <QueryView result={{ ...result, data: allHistories }}>
        {histories =>
          HISTORY_GROUPS.filter(group => histories.some(item => item.group === group)).map(
            group => (
              <Section
                key={group}
                title={t(`trials.history.groups.${group}.title`, { name })}
                description={t(`trials.history.groups.${group}.description`)}
              >
                <ListGroup>
                  {histories
                    .filter(history => history.group === group)
                    .map(history => (
                      <AllergenHistoryRow
                        key={history.allergenKey}
                        childId={childId}
                        history={history}
                        outgrownAllergy={profile.outgrownAllergies.find(
                          ({ allergenKey }) => allergenKey === history.allergenKey
                        )}
                        now={now}
                      />
                    ))}
                </ListGroup>
              </Section>
            )
          )
        }
      </QueryView>
    </ScreenTemplate>
  );
}
