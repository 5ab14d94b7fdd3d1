import type { ReactNode } from 'react';
import { useAvailability } from '@data/queries/availability';
import type { TeamEvent } from '@data/queries/events';
import { joinDetails } from '@domain/names';
import {
  Badge,
  Banner,
  Column,
  Crest,
  HeroCard,
  Icon,
  Pressable,
  Row,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { getEventBadge } from '../eventBadge';
import { useIsAvailabilityLocked } from '../hooks/useIsAvailabilityLocked';
import { AvailabilityButtons } from './AvailabilityButtons';
import { FixtureHeadline } from './FixtureHeadline';
import { PendingAnswerNote } from './PendingAnswerNote';
import { ReminderBadge } from './ReminderBadge';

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
  const badge = getEventBadge(event);
  const isCancelledOrPostponed = status === 'cancelled' || status === 'postponed';

  const summary = (
    <Column gap="md">
      <Row>
        <Text variant="overline" color="heroSecondaryText" isCompact numberOfLines={2} flex>
          {joinDetails(label, fixture && t('events.round', { round: fixture.round }))}
        </Text>
        {status === 'scheduled' ? (
          <ReminderBadge
            leadHours={availability.myAnswer === 'no' ? [] : event.reminderLeadHours}
          />
        ) : (
          badge && <Badge {...badge} />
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
          icon={isCancelledOrPostponed ? 'calendar-remove-outline' : 'lock-outline'}
          message={
            isCancelledOrPostponed ? t(`events.detail.${status}`) : t('events.availability.locked')
          }
        />
      ) : (
        <AvailabilityButtons availability={availability} isOnHero />
      )}
      {availability.isPending && <PendingAnswerNote eventId={event.id} isOnHero />}
    </HeroCard>
  );
}
