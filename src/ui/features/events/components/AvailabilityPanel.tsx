import type { ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import { useAvailability } from '@data/queries/availability';
import type { TeamEvent } from '@data/queries/events';
import { joinDetails } from '@domain/names';
import { Column, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useIsAvailabilityLocked } from '../hooks/useIsAvailabilityLocked';
import { AvailabilityBar } from './AvailabilityBar';
import { AvailabilityButtons } from './AvailabilityButtons';
import { PendingAnswerNote } from './PendingAnswerNote';

/** The answer buttons with the team's counts, or the attendance once answers are locked. */
export function AvailabilityPanel({ event }: { event: TeamEvent }): ReactNode {
  const availability = useAvailability(event);
  const isLocked = useIsAvailabilityLocked(event);
  if (event.status === 'cancelled' || event.status === 'postponed') {
    return (
      <Text variant="caption" color="secondaryText">
        {t(`events.detail.${event.status}`)}
      </Text>
    );
  }

  const {
    availabilityCounts: { yes, no, maybe },
    noReplyCount,
  } = availability;
  const attendance = t('events.availability.attendance', {
    count: yes,
    total: yes + no + maybe + noReplyCount,
  });
  const hasEnded = Date.parse(event.endsAt) <= getServerTime();
  const replyStatus =
    noReplyCount > 0
      ? t('events.availability.noReply', { count: noReplyCount })
      : t('events.availability.allReplied');
  return (
    <Column gap="sm">
      {!isLocked && <AvailabilityButtons availability={availability} />}
      <AvailabilityBar summary={availability} />
      {availability.isPending ? (
        <PendingAnswerNote eventId={event.id} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {isLocked
            ? joinDetails(attendance, !hasEnded && t('events.availability.locked'))
            : replyStatus}
        </Text>
      )}
    </Column>
  );
}
