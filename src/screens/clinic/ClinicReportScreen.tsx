import { subMonths } from 'date-fns/subMonths';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import {
  getReportPeriod,
  MAX_REPORT_PHOTO_COUNT,
  MAX_REPORT_RECORD_COUNT,
} from '@/domain/clinic/clinicReport';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile, useChildProfiles } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  clinicReportFormSchema,
  REPORT_PERIOD_NAMES,
  type ClinicReportFormValues,
} from '@/schemas/forms/clinicReportForm';
import type { ScreenProps } from '@/screens/routes';
import { shareClinicReport } from '@/store/clinic/reportThunks';

/** Not a `FormTemplate`: nothing is saved, so leaving needs no confirmation. */
export function ClinicReportScreen({ navigation, route }: ScreenProps<'ClinicReport'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const profile = useChildProfile(route.params.childId);
  const hasSiblings = useChildProfiles().length > 1;
  const now = useNow();
  const { control, handleSubmit } = useZodForm(clinicReportFormSchema, {
    periodName: 'year',
    startDate: toCalendarDate(subMonths(now, 1)),
    endDate: toCalendarDate(now),
    shouldIncludePhotos: true,
  });
  const periodName = useWatch({ control, name: 'periodName' });

  async function shareReport(values: ClinicReportFormValues): Promise<void> {
    const period = getReportPeriod(values, now);
    const result = await dispatch(shareClinicReport(profile, period, values.shouldIncludePhotos));
    if (result === 'tooLarge') {
      showSnackbar({ text: t('clinic.report.tooLarge', { maxCount: MAX_REPORT_RECORD_COUNT }) });
    }
  }

  const shareAction = useAsyncAction(
    'shareClinicReport',
    () => handleSubmit(shareReport)(),
    t('documents.shareFailed')
  );

  return (
    <ScreenTemplate
      title={t('clinic.report.title')}
      footer={
        <ActionButton
          icon='export-variant'
          label={t('clinic.report.share', { name: profile.child.name })}
          isPending={shareAction.isPending}
          onPress={shareAction.run}
        />
      }
    >
      {hasSiblings && (
        <Section title={t('children.filter')}>
          <ChildSelector
            selectedChildId={profile.child.id}
            onSelectChild={childId => navigation.setParams({ childId })}
          />
        </Section>
      )}
      <ChoiceField
        control={control}
        name='periodName'
        label={t('clinic.report.period')}
        options={REPORT_PERIOD_NAMES.map(value => ({
          value,
          label: t(`clinic.report.periods.${value}`),
        }))}
      />
      {periodName === 'custom' && (
        <>
          <DateField control={control} name='startDate' label={t('clinic.report.startDate')} />
          <DateField control={control} name='endDate' label={t('clinic.report.endDate')} />
        </>
      )}
      <CheckboxField
        control={control}
        name='shouldIncludePhotos'
        label={t('clinic.report.includePhotos')}
        hint={t('clinic.report.includePhotosHint', { maxCount: MAX_REPORT_PHOTO_COUNT })}
      />
      <StatusCard
        tone='info'
        icon='file-document-outline'
        description={t('clinic.report.description')}
      />
    </ScreenTemplate>
  );
}
