import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function MeMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <>
      <Section title={t('me.game')} isMinor>
        <ListGroup>
          <ListRow icon="chart-bar" title={t('me.stats')} onPress={() => navigate('Stats')} />
          <ListRow
            icon="plus-circle-outline"
            title={t('me.logActivity')}
            onPress={() => navigate('LogActivity')}
          />
          <ListRow icon="podium" title={t('me.rankings')} onPress={() => navigate('Rankings')} />
        </ListGroup>
      </Section>
      <Section title={t('me.people')} isMinor>
        <ListGroup>
          <ListRow
            icon="account-multiple-outline"
            title={t('me.friends')}
            onPress={() => navigate('Friends')}
          />
          <ListRow icon="binoculars" title={t('me.scout')} onPress={() => navigate('Scout')} />
          <ListRow
            icon="star-circle-outline"
            title={t('me.dreamTeams')}
            onPress={() => navigate('DreamTeams')}
          />
        </ListGroup>
      </Section>
      <Section title={t('me.pitches')} isMinor>
        <ListGroup>
          <ListRow
            icon="ticket-confirmation-outline"
            title={t('me.bookings')}
            onPress={() => navigate('MyBookings')}
          />
          <ListRow
            icon="stadium-variant"
            title={t('me.venueAdmin')}
            onPress={() => navigate('OperatorVenues')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
