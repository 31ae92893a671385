import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { ContactPrompt } from '@/components/organisms/emergency/ContactPrompt';
import { HomeAddressField } from '@/components/organisms/emergency/HomeAddressField';
import { PlanFormLoader } from '@/components/organisms/emergency/PlanFormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { PlanFields } from '@/domain/emergency/actionPlan';
import { findSuggestedAllergies } from '@/domain/handover/carerRules';
import { useContacts } from '@/hooks/emergency/usePlan';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import { formatAllergenList } from '@/presenters/formatters';
import { MAY_CONTAIN_RULES, SELF_CARE_LEVELS } from '@/schemas/actionPlan';
import { carerSheetFormSchema } from '@/schemas/forms/handoverForm';
import type { ScreenProps } from '@/screens/routes';
import { savePlanChanges } from '@/store/emergency/planThunks';
import { shareCarerSheet } from '@/store/handover/handoverThunks';

interface CarerSheetFormProps {
  title: string;
  profile: ChildProfile;
  plan: PlanFields;
}

function CarerSheetForm({ title, profile, plan }: CarerSheetFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const contacts = useContacts(profile.child.id).data;
  const medicines = useMedicines({ childId: profile.child.id }).data ?? [];
  const { mayContainRule, selfCareLevel, suggestedFoods, carerNotes, homeAddress } = plan;
  const form = useZodForm(carerSheetFormSchema, {
    mayContainRule,
    selfCareLevel,
    suggestedFoods,
    carerNotes,
    homeAddress,
  });
  const { control } = form;
  const typedFoods = useDeferredValue(useWatch({ control, name: 'suggestedFoods' }));
  const suggestedAllergies = findSuggestedAllergies(typedFoods, profile.allergies);
  const shareAction = useAsyncAction(
    'shareCarerSheet',
    () => dispatch(shareCarerSheet(profile)),
    t('documents.shareFailed')
  );

  async function saveAndShare(changes: Partial<PlanFields>): Promise<void> {
    await dispatch(savePlanChanges(profile.child.id, plan, changes));
    shareAction.run();
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('handover.sheet.share')}
      onSubmit={saveAndShare}
    >
      <StatusCard
        tone='info'
        icon='information-outline'
        description={t('handover.sheet.description')}
      />
      <DuplicateRecordNotice records={medicines} />
      <ContactPrompt child={profile.child} contacts={contacts} />
      <ChoiceField
        control={control}
        name='mayContainRule'
        label={t('handover.fields.mayContainRule')}
        options={MAY_CONTAIN_RULES.map(value => ({
          value,
          label: t(`handover.mayContainRules.${value}.label`),
        }))}
      />
      <ChoiceField
        control={control}
        name='selfCareLevel'
        label={t('handover.fields.selfCareLevel')}
        options={SELF_CARE_LEVELS.map(value => ({
          value,
          label: t(`handover.selfCareLevels.${value}.label`),
        }))}
      />
      <TextField
        multiline
        control={control}
        name='suggestedFoods'
        label={t('handover.fields.suggestedFoods')}
        hint={t('handover.fields.suggestedFoodsHint')}
      />
      {suggestedAllergies.length > 0 && (
        <StatusCard
          tone='warning'
          icon='alert-outline'
          title={t('handover.suggestionConflict.title', {
            foods: formatAllergenList(suggestedAllergies),
          })}
          description={t('handover.suggestionConflict.description')}
        />
      )}
      <TextField
        multiline
        control={control}
        name='carerNotes'
        label={t('handover.fields.carerNotes')}
        hint={t('handover.fields.carerNotesHint')}
      />
      <HomeAddressField control={control} name='homeAddress' />
    </FormTemplate>
  );
}

export function CarerSheetScreen({ route }: ScreenProps<'CarerSheet'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const title = t('handover.sheet.childTitle', { name: profile.child.name });

  return (
    <PlanFormLoader title={title} childId={childId}>
      {plan => <CarerSheetForm title={title} profile={profile} plan={plan} />}
    </PlanFormLoader>
  );
}
