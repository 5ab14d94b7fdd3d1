import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { hasErrorCode } from '@data/api/errors';
import { showToast } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';

/**
 * Returns the FormScreen props of a form that sets kick-off times. After an overlap warning,
 * submitting the same values again passes allowOverlap.
 */
export function useScheduleSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  successMessage: string,
  saveValues: (values: Values, allowOverlap: boolean) => Promise<unknown>,
): { onSubmit(): void; submitLabel?: string } {
  const goBack = useGoBack();
  const [hasOverlapWarning, setHasOverlapWarning] = useState(false);

  useEffect(() => {
    if (hasOverlapWarning) {
      return form.watch(() => {
        setHasOverlapWarning(false);
        form.clearErrors('root');
      }).unsubscribe;
    }
  }, [form, hasOverlapWarning]);

  const onSubmit = useFormSubmit(form, async values => {
    try {
      await saveValues(values, hasOverlapWarning);
    } catch (error) {
      setHasOverlapWarning(hasErrorCode(error, 'fixture_overlap'));
      throw error;
    }
    showToast(successMessage);
    goBack();
  });
  return { onSubmit, submitLabel: hasOverlapWarning ? t('leagueAdmin.saveAnyway') : undefined };
}
