import type { ReactNode } from 'react';
import { useCurrentUserId } from '@data/auth/session';
import { useAvailability } from '@data/queries/availability';
import { type EventDetail, useRequestAvailability } from '@data/queries/events';
import { AVAILABILITY_ANSWERS } from '@domain/availability';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ListGroup,
  PlayerRow,
  Row,
  Section,
  showToast,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { AvailabilityBar } from './AvailabilityBar';

function AvailabilityRequestButton({ event }: { event: EventDetail }): ReactNode {
  const requestAvailability = useRequestAvailability(event.id);
  if (event.nextAvailabilityRequestAt) {
    const time = formatZonedDateTime(event.nextAvailabilityRequestAt, event.timezone);
    return (
      <Banner
        icon="bell-check-outline"
        tone="neutral"
        message={t('events.availabilityRequest.nextAllowed', { time })}
      />
    );
  }
  return (
    <Button
      label={t('events.availabilityRequest.send')}
      accessibilityLabel={t('events.availabilityRequest.description')}
      icon="bell-ring-outline"
      variant="secondary"
      isSmall
      isBusy={requestAvailability.isPending}
      onPress={() =>
        requestAvailability.mutate(undefined, {
          onSuccess: ({ recipientCount }) =>
            showToast(t('events.availabilityRequest.sent', { count: recipientCount })),
        })
      }
    />
  );
}

/** The counts, and the members' names under Yes, No, Maybe and No reply. */
export function EventReplies({ event }: { event: EventDetail }): ReactNode {
  const userId = useCurrentUserId();
  const availability = useAvailability(event);
  const groups = [...AVAILABILITY_ANSWERS, null].map(groupAnswer => {
    const members = event.members.filter(
      ({ player, answer }) =>
        (player.id === userId ? availability.myAnswer : answer) === groupAnswer,
    );
    const label = t(`events.answers.${groupAnswer ?? 'none'}`);
    return {
      members,
      label,
      labelWithCount: t('events.availability.answerCount', {
        answer: label,
        count: members.length,
      }),
    };
  });

  return (
    <Section
      title={t(event.isAvailabilityLocked ? 'events.detail.attendance' : 'events.detail.replies')}
    >
      <Card>
        <Row gap="none">
          {groups.map(({ label, labelWithCount, members }) => (
            <Column
              key={label}
              accessible
              role="img"
              aria-label={labelWithCount}
              align="center"
              flex
            >
              <Text variant="title" isTabular isCompact>
                {members.length}
              </Text>
              <Text variant="caption" color="secondaryText" isCompact>
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        <AvailabilityBar summary={availability} />
        {event.canRequestAvailability && <AvailabilityRequestButton event={event} />}
      </Card>
      {groups
        .filter(group => group.members.length > 0)
        .map(({ label, labelWithCount, members }) => (
          <Section key={label} title={labelWithCount} isMinor>
            <ListGroup>
              {members.map(({ player }) => (
                <PlayerRow
                  key={player.id}
                  player={player}
                  trailing={player.id === userId ? <Badge label={t('common.you')} /> : undefined}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
    </Section>
  );
}
