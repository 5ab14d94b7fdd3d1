import type { ComponentProps } from 'react';
import type { TeamEvent } from '@data/queries/events';
import type { Badge } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export type BadgeContent = ComponentProps<typeof Badge>;

function getResultBadge(goalsFor: number, goalsAgainst: number): BadgeContent {
  const score = `${goalsFor}–${goalsAgainst}`;
  if (goalsFor === goalsAgainst) {
    return { label: t('events.outcomes.draw', { score }), tone: 'neutral' };
  }
  return goalsFor > goalsAgainst
    ? { label: t('events.outcomes.win', { score }) }
    : { label: t('events.outcomes.loss', { score }), tone: 'danger' };
}

/** Returns the event's result, else its status, else its source. */
export function getEventBadge(event: TeamEvent): BadgeContent | null {
  const { status, fixture } = event;
  if (status === 'played' && fixture && fixture.homeGoals !== null && fixture.awayGoals !== null) {
    const { isHome, homeGoals, awayGoals } = fixture;
    return isHome ? getResultBadge(homeGoals, awayGoals) : getResultBadge(awayGoals, homeGoals);
  }
  if (status !== 'scheduled') {
    return {
      label: t(`events.statuses.${status}`),
      tone: status === 'cancelled' ? 'danger' : 'warning',
    };
  }
  if (fixture ?? event.bookingId) {
    return { label: t(fixture ? 'events.badges.league' : 'events.badges.booked') };
  }
  return event.isWeekly ? { label: t('events.badges.weekly'), tone: 'neutral' } : null;
}
