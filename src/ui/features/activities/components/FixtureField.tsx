import { type ReactNode, useState } from 'react';
import { type ActivityFixture, useLinkableFixtures } from '@data/queries/activities';
import { formatCalendarDate } from '@domain/dates';
import { SelectField } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatActivityFixture } from '../formatActivityFixture';

type FixtureFieldProps = {
  activityId: string;
  value: ActivityFixture | null;
  onChange(fixture: ActivityFixture | null): void;
};

export function FixtureField({ activityId, value, onChange }: FixtureFieldProps): ReactNode {
  const { data: recentFixtures = [], isError, isPending } = useLinkableFixtures(activityId);
  // An activity keeps its fixture on offer after that has stopped being recent.
  const [initialFixture] = useState(value);
  const fixtures = initialFixture
    ? [initialFixture, ...recentFixtures.filter(fixture => fixture.id !== initialFixture.id)]
    : recentFixtures;
  const emptyHint = t(
    isError ? 'activities.form.fixturesUnavailable' : 'activities.form.noRecentFixtures',
  );
  return (
    <SelectField<string | null>
      label={t('activities.form.fixture')}
      hint={fixtures.length === 0 && !isPending ? emptyHint : undefined}
      options={[
        { value: null, label: t('activities.form.noFixture') },
        ...fixtures.map(fixture => ({
          value: fixture.id,
          label: formatActivityFixture(fixture),
          description: formatCalendarDate(fixture.date, 'long'),
        })),
      ]}
      value={value?.id ?? null}
      onChange={fixtureId => onChange(fixtures.find(fixture => fixture.id === fixtureId) ?? null)}
    />
  );
}
