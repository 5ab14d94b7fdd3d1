import type { ReactNode } from 'react';
import { useLinkableFixtures } from '@data/queries/activities';
import { ListGroup, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Renders nothing unless the fixture is recent and has no activity of the user's. */
export function LogFixtureRow({ fixtureId }: { fixtureId: string }): ReactNode {
  const { navigate } = useAppNavigation();
  const fixtures = useLinkableFixtures().data;
  if (!fixtures?.some(fixture => fixture.id === fixtureId)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="plus-circle-outline"
        title={t('activities.logFixture')}
        subtitle={t('activities.logFixtureHint')}
        onPress={() => navigate('LogActivity', { fixtureId })}
      />
    </ListGroup>
  );
}
