import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useRef } from 'react';
import { ApiError } from '@data/api/errors';
import { t } from '../i18n';
import { getErrorMessage } from '../i18n/formatters';

/**
 * Returns the form's submit handler. An error that onValid throws appears beside the field that the
 * server named, or else in `formState.errors.root`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isSubmitting = useRef(false);
  const isFormField = (name: string): name is Path<Input> => name in form.getValues();

  const showError = (error: unknown): void => {
    const fieldName = error instanceof ApiError ? error.fieldNames.find(isFormField) : undefined;
    const isGenericFieldError =
      fieldName && error instanceof ApiError && error.code === 'invalid_input';
    form.setError(fieldName ?? 'root', {
      message: isGenericFieldError ? t('common.invalidField') : getErrorMessage(error),
    });
  };

  return async () => {
    // The keyboard's return key can submit while the button is busy.
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    await form.handleSubmit(values => onValid(values).catch(showError))();
    isSubmitting.current = false;
  };
}
