import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { QueryView } from '@/components/molecules/QueryView';
import { AppointmentSection } from '@/components/organisms/clinic/AppointmentSection';
import { QuestionSection } from '@/components/organisms/clinic/QuestionSection';
import { TestResultSection } from '@/components/organisms/clinic/TestResultSection';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { combineResults } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function ClinicVisitScreen({ navigation, route }: ScreenProps<'ClinicVisit'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { name } = useChildProfile(childId).child;
  const now = useNow();
  const result = combineResults({
    appointments: useRecords({ recordType: 'appointment', childId }),
    questions: useRecords({ recordType: 'clinicQuestion', childId }),
    testResults: useRecords({ recordType: 'testResult', childId, order: 'descending' }),
  });

  return (
    <ScreenTemplate
      title={t('clinic.visitTitle', { name })}
      footer={
        <ActionButton
          icon='file-document-outline'
          label={t('clinic.report.title')}
          onPress={() => navigation.navigate('ClinicReport', { childId })}
        />
      }
    >
      <QueryView result={result}>
        {({ appointments, questions, testResults }) => (
          <>
            <PartialResultNotice result={result} />
            <AppointmentSection childId={childId} appointments={appointments} now={now} />
            <QuestionSection childId={childId} questions={questions} />
            <TestResultSection childId={childId} results={testResults} />
          </>
        )}
      </QueryView>
    </ScreenTemplate>
  );
}
