import type { ReactNode } from 'react';
import { useEvent } from '@data/queries/events';
import {
  Card,
  Section,
  SectionPlaceholder,
  SkeletonBlock,
  TextButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { sizes } from '@ui/shared/theme';
import { AvailabilityPanel } from './AvailabilityPanel';

/** A titled section with the user's answer and the team's counts, for another feature's screen. */
export function EventAvailability({ eventId }: { eventId: string }): ReactNode {
  const navigation = useAppNavigation();
  const eventQuery = useEvent(eventId);
  const event = eventQuery.data;
  if (!event) {
    return (
      <SectionPlaceholder
        query={eventQuery}
        skeleton={<SkeletonBlock height={sizes.skeletonCard} />}
      />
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
