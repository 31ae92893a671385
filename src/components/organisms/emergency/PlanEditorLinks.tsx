import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import type { PlanSource } from '@/presenters/emergencyText';
import { joinDetails } from '@/presenters/formatters';

import { EmergencyNumberRow } from './EmergencyNumberRow';

export function PlanEditorLinks({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, profile, dateFormatter } = source;
  const childId = profile.child.id;

  return (
    <Section title={t('emergency.editor.title')}>
      <ListGroup>
        {(['severeSteps', 'mildSteps'] as const).map(listName => (
          <ListRow
            key={listName}
            title={t(`emergency.sections.${listName}.editorTitle`)}
            description={t(`emergency.editor.${plan[listName] ? 'edited' : 'standard'}`)}
            leading={<IconBadge icon='format-list-numbered' />}
            onPress={() => navigation.navigate('EditPlanSteps', { childId, listName })}
          />
        ))}
        <ListRow
          title={t('emergency.contacts.edit')}
          leading={<IconBadge icon='account-multiple-outline' />}
          onPress={() => navigation.navigate('Contacts', { childId })}
        />
        <ListRow
          title={t('emergency.editor.details')}
          description={joinDetails(
            t(`emergency.editor.templates.${plan.template}.label`),
            plan.prescriber,
            plan.reviewDate &&
              t('emergency.reviewDue', { date: dateFormatter.formatDate(plan.reviewDate) })
          )}
          leading={<IconBadge icon='file-sign' />}
          onPress={() => navigation.navigate('EditPlanDetails', { childId })}
        />
        <EmergencyNumberRow />
      </ListGroup>
    </Section>
  );
}
