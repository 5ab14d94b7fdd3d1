import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useIsOnline } from '@data/offline/connectivity';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { t } from '../../i18n';
import { Banner, ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { QueryView, type QueryState } from '../QueryView';
import { Screen } from '../Screen';
import { SkeletonForm } from '../Skeleton';
import { showToast } from '../Toast';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { FormContent } from './FormContent';

type FormScreenProps<Values extends FieldValues, Output> = {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The handler from useFormSubmit. */
  onSubmit(): void;
  submitLabel?: string;
  /** Replaces going back. */
  onClose?(): void;
  /** The submission joins the offline queue, so the form does not ask for a connection. */
  canSubmitOffline?: boolean;
  children: ReactNode;
};

function showSavingToast(): void {
  showToast(t('common.stillSending'), 'error');
}

/** A modal form: its fields, its error, a busy submit button, and a question before discarding input. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  subtitle,
  form,
  onSubmit,
  onClose,
  submitLabel = t('common.save'),
  canSubmitOffline,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { errors, isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  // Leaving during a request would discard the input even if the request then fails.
  const blockExit = isSubmitting ? showSavingToast : undefined;
  useAndroidBackButton(blockExit);
  const needsConnection = !useIsOnline() && !canSubmitOffline;
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={blockExit ?? onClose} isModal />}
      footer={
        <>
          {needsConnection && !errors.root && (
            <Banner icon="cloud-off-outline" tone="neutral" message={t('common.offlineForm')} />
          )}
          <ErrorBanner message={errors.root?.message} />
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <FormContent submitCount={submitCount}>{children}</FormContent>
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}

type FormLoaderProps<Data> = {
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Shows a query's states until its data is there to give a form its initial values. */
export function FormLoader<Data>({
  title,
  query,
  skeleton = <SkeletonForm />,
  children,
}: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} isModal />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
