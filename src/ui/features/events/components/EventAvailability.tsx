import type { ReactNode } from 'react';
import { useEvent } from '@data/queries/events';
import { Banner, Card, Section, SkeletonBlock, TextButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { sizes } from '@ui/shared/theme';
import { AvailabilityPanel } from './AvailabilityPanel';

/** A titled section with the user's answer and the team's counts, for another feature's screen. */
export function EventAvailability({ eventId }: { eventId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { data: event, error, refetch } = useEvent(eventId);
  if (!event) {
    return error ? (
      <Banner
        icon="sync-alert"
        tone="neutral"
        message={getErrorMessage(error)}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    ) : (
      <SkeletonBlock height={sizes.skeletonCard} />
    );
  }
  return (
    <Section
      title={t(
        event.isAvailabilityLocked ? 'events.detail.attendance' : 'events.availability.label',
      )}
      trailing={
        <TextButton
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      }
    >
      <Card>
        <AvailabilityPanel event={event} />
      </Card>
    </Section>
  );
}
