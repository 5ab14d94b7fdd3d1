import { memo, type ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import { useIsWriteRetrying, usePendingWrites } from '@data/offline/useWrites';
import type { Activity } from '@data/queries/activities';
import { formatCalendarDate, getDeviceCalendarDate } from '@domain/dates';
import { joinDetails } from '@domain/names';
import { Badge, IconTile, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatActivityFixture } from '../formatActivityFixture';
import { formatCounts } from '../metrics';

function formatDetails(activity: Activity): string {
  const currentYear = formatCalendarDate(getDeviceCalendarDate(getServerTime()), 'year');
  const summary = joinDetails(
    formatCalendarDate(activity.date, activity.date.startsWith(currentYear) ? 'short' : 'full'),
    t('activities.minuteCount', { count: activity.minutes }),
  );
  const counts = formatCounts(activity);
  return counts ? `${summary}\n${counts}` : summary;
}

function ActivityRowView({ activity }: { activity: Activity }): ReactNode {
  const navigation = useAppNavigation();
  const isPending = usePendingWrites(writes =>
    writes.some(write => write.targetId === activity.id),
  );
  const title = activity.fixture
    ? formatActivityFixture(activity.fixture)
    : t(`activities.types.${activity.type}`);
  const isRetrying = useIsWriteRetrying(activity.id);
  const pendingLabel = t(isRetrying ? 'offline.retrying' : 'offline.waiting');
  const retryNote = isRetrying ? `\n${t('offline.notSent')}` : '';
  const details = formatDetails(activity) + retryNote;
  return (
    <ListRow
      title={title}
      subtitle={details}
      accessibilityLabel={joinDetails(title, details, isPending && pendingLabel)}
      leading={
        activity.type === 'match' ? (
          <IconTile name="soccer" />
        ) : (
          <IconTile name="whistle-outline" tone="neutral" />
        )
      }
      trailing={
        isPending ? (
          <Badge
            label={pendingLabel}
            icon={isRetrying ? 'sync-alert' : 'clock-outline'}
            tone="warning"
          />
        ) : undefined
      }
      onPress={() => navigation.navigate('EditActivity', { activityId: activity.id })}
    />
  );
}

export const ActivityRow = memo(ActivityRowView);
