import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { needsAnaphylaxisSteps } from '@/domain/emergency/planSections';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { PlanSource } from '@/presenters/emergencyText';
import { joinDetails } from '@/presenters/formatters';
import { STEP_LIST_NAMES } from '@/schemas/actionPlan';

import { EmergencyNumberRow } from './EmergencyNumberRow';

export function PlanEditorLinks({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, profile, medicines = [] } = source;
  const childId = profile.child.id;
  const listNames = STEP_LIST_NAMES.filter(name => needsAnaphylaxisSteps(source) || plan[name]);

  return (
    <ListGroup>
      {listNames.map(listName => (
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
        description={t('emergency.editor.detailsHint')}
        leading={<IconBadge icon='file-sign' />}
        onPress={() => navigation.navigate('EditPlanDetails', { childId })}
      />
      {medicines.filter(isAdrenalineDevice).map(({ id: medicineId, name, location }) => (
        <ListRow
          key={medicineId}
          title={t('emergency.instructions.add')}
          description={joinDetails(name, location)}
          leading={<IconBadge icon='camera-outline' />}
          onPress={() => navigation.navigate('EditDeviceInstructions', { childId, medicineId })}
        />
      ))}
      <EmergencyNumberRow />
    </ListGroup>
  );
}
