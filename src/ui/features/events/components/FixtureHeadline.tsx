import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@data/api/types';
import type { TeamEvent } from '@data/queries/events';
import { formatDate, formatTime } from '@domain/dates';
import { Column, Crest, Row, Text } from '@ui/shared/components';
import { eventSizes } from '@ui/shared/theme/features/events';
import { formatTimezoneLabel } from '../formatTimezoneLabel';

type FixtureHeadlineProps = { event: TeamEvent; fixture: Schemas['EventFixture'] };

/** The two teams on either side of the start time, for the hero card. */
export function FixtureHeadline({ event, fixture }: FixtureHeadlineProps): ReactNode {
  const { team, startsAt, timezone } = event;
  const [homeTeam, awayTeam] = fixture.isHome ? [team, fixture.opponent] : [fixture.opponent, team];
  const timezoneLabel = formatTimezoneLabel(startsAt, timezone);
  return (
    <Column gap="xs">
      <Row gap="none">
        <Column align="center" style={styles.crest}>
          <Crest team={homeTeam} size="lg" hasOutline />
        </Column>
        <Column align="center" flex>
          <Text variant="display" color="heroText" isCompact>
            {formatTime(startsAt, timezone)}
          </Text>
          <Text variant="caption" color="heroSecondaryText" isCompact>
            {formatDate(startsAt, timezone)}
          </Text>
          {timezoneLabel ? (
            <Text variant="small" color="heroSecondaryText" isCompact>
              {timezoneLabel}
            </Text>
          ) : null}
        </Column>
        <Column align="center" style={styles.crest}>
          <Crest team={awayTeam} size="lg" hasOutline />
        </Column>
      </Row>
      <Row gap="none" align="flex-start" justify="space-between">
        {[homeTeam, awayTeam].map(({ id, name }) => (
          <Text
            key={id}
            variant="bodyBold"
            color="heroText"
            align="center"
            isCompact
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  crest: { width: eventSizes.crestColumn },
  // A short name is centred under its crest, and a long one extends under the time.
  name: { minWidth: eventSizes.crestColumn, maxWidth: eventSizes.maxTeamName },
});
