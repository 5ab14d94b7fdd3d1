import type { ReactNode } from 'react';
import type { LeagueEntry } from '@data/queries/leagueEntries';
import { Crest, ListGroup, ListRow, Section } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export function EnteredTeams({ entries }: { entries: LeagueEntry[] }): ReactNode {
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('leagueAdmin.addTeams.entered')} isMinor>
      <ListGroup>
        {entries.map(({ team, status }) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={t(`leagueAdmin.teams.${status}`)}
            leading={<Crest team={team} size="sm" />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
