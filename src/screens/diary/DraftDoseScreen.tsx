import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseLogFields } from '@/components/organisms/medicines/DoseLogFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { getInitialDoseTime } from '@/domain/diary/reactionDoses';
import { toDoseSource } from '@/domain/medicines/doses';
import { useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createDoseLogFormSchema,
  getDoseLogFormValues,
  type DoseLogFormValues,
} from '@/schemas/forms/doseLogForm';
import type { Medicine } from '@/schemas/medicine';
import type { ScreenProps } from '@/screens/routes';

type DraftDoseFormProps = ScreenProps<'DraftDose'> & { title: string; medicines: Medicine[] };

function DraftDoseForm({ navigation, route, title, medicines }: DraftDoseFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { childId, occurredAt, doseDrafts, draftIndex } = route.params;
  const givenAt = getInitialDoseTime(occurredAt, useNow());
  const draft = doseDrafts[draftIndex];
  const form = useZodForm(
    createDoseLogFormSchema(clock.getNow),
    draft ?? getDoseLogFormValues(toDoseSource(undefined), givenAt)
  );

  function replaceDraft(replacements: DoseLogFormValues[]): void {
    const updatedDrafts = [...doseDrafts];
    updatedDrafts.splice(draftIndex, 1, ...replacements);
    navigation.popTo('EditReaction', { childId, doseDrafts: updatedDrafts }, { merge: true });
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t(draft ? 'common.done' : 'diary.doses.confirm')}
      onSubmit={values => replaceDraft([values])}
      deletion={draft && { label: t('diary.doses.remove'), onDelete: () => replaceDraft([]) }}
    >
      <DoseLogFields form={form} childId={childId} medicines={medicines} initialDose={undefined} />
    </FormTemplate>
  );
}

/** Edits a dose that is written to the dose log when its diary entry is saved. */
export function DraftDoseScreen(props: ScreenProps<'DraftDose'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = props.route.params;
  const title = t('diary.doses.draftTitle', { name: useChildProfile(childId).child.name });
  const result = useInitialResult(useRecords({ recordType: 'medicine', childId }));

  return (
    <QueryScreen title={title} result={result}>
      {medicines => <DraftDoseForm {...props} title={title} medicines={medicines} />}
    </QueryScreen>
  );
}
