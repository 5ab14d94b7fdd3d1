import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { League } from '@data/queries/leagues';
import { listAcceptedTeams } from '@ui/features/leagues';
import { SelectField, StepperRow } from '@ui/shared/components';

type BoundField<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
};

/** A StepperRow bound to a react-hook-form field. */
export function FormStepperRow<Values extends FieldValues, Output>({
  control,
  name,
  ...stepper
}: BoundField<Values, Output, number> &
  Omit<ComponentProps<typeof StepperRow>, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return <StepperRow {...stepper} value={field.value} onChange={field.onChange} />;
}

/** Chooses the id of one of the league's accepted teams. */
export function FormTeamField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  league,
}: BoundField<Values, Output, string> & { label: string; league: League }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      label={label}
      options={listAcceptedTeams(league).map(team => ({ value: team.id, label: team.name }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
