import type { ReactNode } from 'react';
import type { Home } from '@data/queries/home';
import { AgendaEmptyState, AgendaRow } from '@ui/features/events';
import { Card, ListGroup, Section, Text, TextButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function UpcomingSection({ home }: { home: Home }): ReactNode {
  const navigation = useAppNavigation();
  const { featured, upcoming } = home.schedule;
  if (!featured && upcoming.length === 0) {
    return home.hasTeam && <AgendaEmptyState />;
  }
  return (
    <Section
      title={t('home.upcoming')}
      trailing={
        <TextButton label={t('common.seeAll')} onPress={() => navigation.navigate('Agenda')} />
      }
    >
      {upcoming.length > 0 ? (
        <ListGroup>
          {upcoming.map(item => (
            <AgendaRow key={item.id} item={item} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text color="secondaryText">{t('home.nothingElse')}</Text>
        </Card>
      )}
    </Section>
  );
}
