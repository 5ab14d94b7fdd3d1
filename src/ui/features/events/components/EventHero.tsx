import type { ReactNode } from 'react';
import type { Schemas, TeamSummary } from '@data/api/types';
import { useAvailability } from '@data/queries/availability';
import type { TeamEvent } from '@data/queries/events';
import { formatDate, formatTime } from '@domain/dates';
import { joinDetails } from '@domain/names';
import { Banner, Column, Crest, HeroCard, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { formatTimezoneLabel } from '../formatTimezoneLabel';
import { useIsAvailabilityLocked } from '../hooks/useIsAvailabilityLocked';
import { AvailabilityButtons } from './AvailabilityButtons';
import { EventBadge } from './EventBadge';
import { PendingAnswerNote } from './PendingAnswerNote';
import { ReminderBadge } from './ReminderBadge';

function TeamColumn({ team }: { team: TeamSummary }): ReactNode {
  return (
    <Column gap="xs" align="center" flex>
      <Crest team={team} size="lg" hasOutline />
      <Row>
        <Text variant="bodyBold" color="heroText" align="center" numberOfLines={2} flex>
          {team.name}
        </Text>
      </Row>
    </Column>
  );
}

function FixtureHeadline({
  event,
  fixture,
}: {
  event: TeamEvent;
  fixture: Schemas['EventFixture'];
}): ReactNode {
  const { team, startsAt, timezone } = event;
  const timezoneLabel = formatTimezoneLabel(startsAt, timezone);
  return (
    <Row align="flex-start">
      <TeamColumn team={fixture.isHome ? team : fixture.opponent} />
      <Column align="center">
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
      <TeamColumn team={fixture.isHome ? fixture.opponent : team} />
    </Row>
  );
}

function TitleHeadline({ event }: { event: TeamEvent }): ReactNode {
  return (
    <Row gap="md">
      <Crest team={event.team} size="lg" hasOutline />
      <Column gap="xxs" flex>
        <Text variant="title" color="heroText">
          {event.title}
        </Text>
        <Text variant="bodyStrong" color="heroSecondaryText">
          {formatZonedDateTime(event.startsAt, event.timezone)}
        </Text>
      </Column>
    </Row>
  );
}

type EventHeroProps = { event: TeamEvent; label: string; onPress?(): void };

/** An event on the hero card, with one-tap answers. */
export function EventHero({ event, label, onPress }: EventHeroProps): ReactNode {
  const availability = useAvailability(event);
  const isLocked = useIsAvailabilityLocked(event);
  const { fixture, status, locationName } = event;
  const details = joinDetails(
    locationName,
    !isLocked && t('events.availability.going', { count: availability.availabilityCounts.yes }),
  );
  const isOff = status === 'cancelled' || status === 'postponed';

  const summary = (
    <Column gap="md">
      <Row>
        <Text variant="overline" color="heroSecondaryText" flex>
          {joinDetails(label, fixture && t('events.round', { round: fixture.round }))}
        </Text>
        {status === 'scheduled' ? (
          <ReminderBadge leadHours={event.reminderLeadHours} />
        ) : (
          <EventBadge event={event} />
        )}
      </Row>
      {fixture ? (
        <FixtureHeadline event={event} fixture={fixture} />
      ) : (
        <TitleHeadline event={event} />
      )}
      {details ? (
        <Row gap="xs" justify={fixture ? 'center' : 'flex-start'}>
          <Icon
            name={locationName ? 'map-marker-outline' : 'account-check-outline'}
            size="xs"
            color="heroSecondaryText"
          />
          <Text variant="caption" color="heroSecondaryText">
            {details}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
  return (
    <HeroCard>
      {onPress ? (
        <Pressable
          role="button"
          label={joinDetails(
            label,
            event.title,
            formatZonedDateTime(event.startsAt, event.timezone),
            details,
          )}
          onPress={onPress}
        >
          {summary}
        </Pressable>
      ) : (
        summary
      )}
      {isLocked ? (
        <Banner
          tone="hero"
          icon={isOff ? 'calendar-remove-outline' : 'lock-outline'}
          message={isOff ? t(`events.detail.${status}`) : t('events.availability.locked')}
        />
      ) : (
        <AvailabilityButtons availability={availability} isOnHero />
      )}
      {availability.isPending && <PendingAnswerNote isOnHero />}
    </HeroCard>
  );
}
