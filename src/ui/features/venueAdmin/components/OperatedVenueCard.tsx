import type { ReactNode } from 'react';
import type { VenueListing } from '@data/queries/venues';
import { joinDetails } from '@domain/names';
import { formatSurface, VenuePhoto } from '@ui/features/fields';
import { Button, Column, HeroCard, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { TAB_OPTIONS } from '../tabs';

export function OperatedVenueCard({ venue }: { venue: VenueListing }): ReactNode {
  const navigation = useAppNavigation();
  const details = joinDetails(venue.address, formatSurface(venue));
  return (
    <HeroCard>
      <VenuePhoto venue={venue} />
      <Pressable
        role="button"
        label={joinDetails(venue.name, details)}
        onPress={() => navigation.navigate('VenueAdmin', { venueId: venue.id })}
      >
        <Row>
          <Column gap="xxs" flex>
            <Text variant="title" color="heroText">
              {venue.name}
            </Text>
            {details ? (
              <Text variant="caption" color="heroSecondaryText">
                {details}
              </Text>
            ) : null}
          </Column>
          <Icon name="soccer-field" size="xl" color="heroText" />
        </Row>
      </Pressable>
      <Row wrap>
        {TAB_OPTIONS.map(({ value: tab, label }) => (
          <Button
            key={tab}
            label={label}
            accessibilityLabel={joinDetails(label, venue.name)}
            variant="hero"
            isSmall
            onPress={() => navigation.navigate('VenueAdmin', { venueId: venue.id, tab })}
          />
        ))}
      </Row>
    </HeroCard>
  );
}
