import type { ReactNode } from 'react';
import type { Schemas } from '@data/api/types';
import type { Venue } from '@data/queries/venues';
import { getWeekday } from '@domain/slotTimes';
import { Badge, Column, HeroCard, Icon, type IconName, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatOpeningHours, formatSurface } from '../formatVenue';
import { VenuePhoto } from './VenuePhoto';

const FACILITY_ICONS: Record<Schemas['Facility'], IconName> = {
  floodlights: 'light-flood-down',
  covered: 'home-roof',
  changingRooms: 'hanger',
  showers: 'shower-head',
  parking: 'parking',
  bar: 'glass-mug-variant',
  barbecue: 'grill',
  equipmentHire: 'soccer',
};

export function VenueHero({ venue, date }: { venue: Venue; date: string }): ReactNode {
  const hours = formatOpeningHours(venue.openHours, getWeekday(date));
  const surface = formatSurface(venue);
  return (
    <HeroCard>
      <VenuePhoto venue={venue} />
      <Row>
        <Column gap="xxs" flex>
          <Text variant="overline" color="heroSecondaryText">
            {hours ? t('fields.venue.open', { hours }) : t('fields.venue.closed')}
          </Text>
          <Text variant="title" color="heroText">
            {t('fields.venue.pitchCount', { count: venue.pitches.length, city: venue.city.name })}
          </Text>
        </Column>
        <Icon name="soccer-field" size="xl" color="heroText" />
      </Row>
      {(surface !== null || venue.facilities.length > 0) && (
        <Row gap="xs" wrap>
          {surface !== null && <Badge label={surface} icon="grass" tone="hero" />}
          {venue.facilities.map(facility => (
            <Badge
              key={facility}
              label={t(`fields.facilities.${facility}`)}
              icon={FACILITY_ICONS[facility]}
              tone="hero"
            />
          ))}
        </Row>
      )}
    </HeroCard>
  );
}
