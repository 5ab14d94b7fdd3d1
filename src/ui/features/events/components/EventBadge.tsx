import type { ReactNode } from 'react';
import type { TeamEvent } from '@data/queries/events';
import { Badge } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function ResultBadge({
  goalsFor,
  goalsAgainst,
}: {
  goalsFor: number;
  goalsAgainst: number;
}): ReactNode {
  const score = `${goalsFor}–${goalsAgainst}`;
  if (goalsFor === goalsAgainst) {
    return <Badge label={t('events.outcomes.draw', { score })} tone="neutral" />;
  }
  return goalsFor > goalsAgainst ? (
    <Badge label={t('events.outcomes.win', { score })} />
  ) : (
    <Badge label={t('events.outcomes.loss', { score })} tone="danger" />
  );
}

/** The event's result, else its status, else where it comes from. */
export function EventBadge({ event }: { event: TeamEvent }): ReactNode {
  const { status, fixture } = event;
  if (status === 'played' && fixture && fixture.homeGoals !== null && fixture.awayGoals !== null) {
    const { isHome, homeGoals, awayGoals } = fixture;
    return (
      <ResultBadge
        goalsFor={isHome ? homeGoals : awayGoals}
        goalsAgainst={isHome ? awayGoals : homeGoals}
      />
    );
  }
  if (status !== 'scheduled') {
    return (
      <Badge
        label={t(`events.statuses.${status}`)}
        tone={status === 'cancelled' ? 'danger' : 'warning'}
      />
    );
  }
  if (fixture ?? event.bookingId) {
    return <Badge label={t(fixture ? 'events.badges.league' : 'events.badges.booked')} />;
  }
  return event.isWeekly && <Badge label={t('events.badges.weekly')} tone="neutral" />;
}
