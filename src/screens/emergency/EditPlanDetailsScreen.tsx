import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { HomeAddressField } from '@/components/organisms/emergency/HomeAddressField';
import { PlanFormLoader } from '@/components/organisms/emergency/PlanFormLoader';
import { PhotoListField } from '@/components/organisms/photos/PhotoListField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getPlanId, type PlanFields } from '@/domain/emergency/actionPlan';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import { PLAN_TEMPLATES } from '@/schemas/actionPlan';
import { planDetailsFormSchema } from '@/schemas/forms/planForm';
import type { ScreenProps } from '@/screens/routes';
import { savePlanChanges } from '@/store/emergency/planThunks';

const MAX_PAGE_COUNT = 4;

interface DetailsFormProps {
  title: string;
  childId: string;
  plan: PlanFields;
}

function DetailsForm({ title, childId, plan }: DetailsFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { template, prescriber, reviewDate, homeAddress, doctorInstructions, photoNames } = plan;
  const form = useZodForm(planDetailsFormSchema, {
    template,
    prescriber,
    reviewDate,
    homeAddress,
    doctorInstructions,
    photoNames,
  });
  const { control } = form;

  async function saveDetails(changes: Partial<PlanFields>): Promise<void> {
    await dispatch(savePlanChanges(childId, plan, changes));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('emergency.editor.saveDetails')}
      onSubmit={saveDetails}
    >
      <ChoiceField
        control={control}
        name='template'
        label={t('emergency.editor.template')}
        hint={t('emergency.editor.templateHint')}
        options={PLAN_TEMPLATES.map(value => ({
          value,
          label: t(`emergency.editor.templates.${value}.label`),
          description: t(`emergency.editor.templates.${value}.description`),
        }))}
      />
      <TextField
        control={control}
        name='prescriber'
        label={t('emergency.editor.prescriber')}
        autoCapitalize='words'
      />
      <DateField
        isClearable
        control={control}
        name='reviewDate'
        label={t('emergency.editor.reviewDate')}
      />
      <TextField
        multiline
        control={control}
        name='doctorInstructions'
        label={t('emergency.editor.doctorInstructions')}
        hint={t('emergency.editor.doctorInstructionsHint')}
      />
      <HomeAddressField control={control} name='homeAddress' />
      <PhotoListField
        control={control}
        name='photoNames'
        label={t('emergency.original')}
        hint={t('emergency.editor.originalHint')}
        recordId={getPlanId(childId)}
        maxPhotoCount={MAX_PAGE_COUNT}
      />
    </FormTemplate>
  );
}

export function EditPlanDetailsScreen({ route }: ScreenProps<'EditPlanDetails'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const title = t('emergency.editor.detailsTitle', { name: useChildProfile(childId).child.name });

  return (
    <PlanFormLoader title={title} childId={childId}>
      {plan => <DetailsForm title={title} childId={childId} plan={plan} />}
    </PlanFormLoader>
  );
}
