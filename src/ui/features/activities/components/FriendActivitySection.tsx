import type { ReactNode } from 'react';
import type { FriendActivity } from '@data/queries/activities';
import { addDays, formatCalendarDate, getDeviceCalendarDate } from '@domain/dates';
import { getFirstName, joinDetails } from '@domain/names';
import { ListGroup, PlayerRow, RatingBadge, Section } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { COUNT_METRICS } from '../metrics';

function formatHeadline({ player, activity }: FriendActivity): string {
  const name = getFirstName(player.displayName);
  if (activity.type === 'training') {
    return t('activities.friends.trained', { name });
  }
  if (activity.goals === 2) {
    return t('activities.friends.twoGoals', { name });
  }
  if (activity.goals === 3) {
    return t('activities.friends.threeGoals', { name });
  }
  const metric = COUNT_METRICS.find(key => activity[key] > 0);
  return metric
    ? t(`activities.friends.${metric}`, { name, count: activity[metric] })
    : t('activities.friends.played', { name });
}

function formatRecentDate(date: string, today: string): string {
  // A friend in another time zone may already be on tomorrow's date.
  if (date >= today) {
    return t('activities.friends.today');
  }
  return date === addDays(today, -1) ? t('activities.friends.yesterday') : formatCalendarDate(date);
}

export function FriendActivitySection({ activities }: { activities: FriendActivity[] }): ReactNode {
  const today = getDeviceCalendarDate(useServerTime());
  if (activities.length === 0) {
    return null;
  }
  return (
    <Section title={t('activities.friends.title')}>
      <ListGroup>
        {activities.map(item => (
          <PlayerRow
            key={item.player.id}
            player={item.player}
            title={formatHeadline(item)}
            subtitle={joinDetails(
              item.activity.type === 'match' && t('activities.types.match'),
              t('activities.minuteCount', { count: item.activity.minutes }),
              formatRecentDate(item.activity.date, today),
            )}
            trailing={item.ratingAvg === null ? undefined : <RatingBadge rating={item.ratingAvg} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
