import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCreateReport } from '@data/queries/safety';
import {
  Banner,
  Field,
  FormScreen,
  FormTextField,
  OptionList,
  showToast,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';

const MAX_DETAILS_LENGTH = 1000;

const reportSchema = z.object({
  reason: z.enum(
    ['abuse', 'inappropriate', 'spam', 'impersonation', 'other'],
    t('safety.report.reasonRequired'),
  ),
  details: z.string(),
});
const REASON_OPTIONS = reportSchema.shape.reason.options.map(value => ({
  value,
  label: t(`safety.report.reasons.${value}`),
}));

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const createReport = useCreateReport();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const reasonField = useFormField(form.control, 'reason');
  const submitForm = useFormSubmit(form, async values => {
    await createReport.mutateAsync({ ...route.params, ...values });
    showToast(t('safety.report.sent'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t(`safety.report.titles.${route.params.targetType}`)}
      form={form}
      submitLabel={t('safety.report.submit')}
      onSubmit={submitForm}
    >
      <Banner icon="lock-outline" tone="neutral" message={t('safety.report.privacy')} />
      <Field label={t('safety.report.reason')} error={reasonField.error}>
        <OptionList {...reasonField} options={REASON_OPTIONS} />
      </Field>
      <FormTextField
        control={form.control}
        name="details"
        label={t('safety.report.details')}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
