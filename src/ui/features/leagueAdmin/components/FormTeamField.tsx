import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { League } from '@data/queries/leagues';
import { listAcceptedTeams } from '@ui/features/leagues';
import { SelectField } from '@ui/shared/components';
import { type BoundFieldProps, useFormField } from '@ui/shared/hooks/useFormField';

/** Chooses the id of one of the league's accepted teams. */
export function FormTeamField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  league,
}: BoundFieldProps<Values, Output, string> & { label: string; league: League }): ReactNode {
  const field = useFormField(control, name);
  const options = listAcceptedTeams(league).map(team => ({ value: team.id, label: team.name }));
  return <SelectField {...field} label={label} options={options} />;
}
