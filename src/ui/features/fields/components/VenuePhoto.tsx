import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { buildServerUrl } from '@data/api/client';
import type { VenueListing } from '@data/queries/venues';
import { IconTile } from '@ui/shared/components';
import { radius, sizes } from '@ui/shared/theme';
import { fieldsSizes } from '@ui/shared/theme/features/fields';

export function VenueThumbnail({ venue }: { venue: VenueListing }): ReactNode {
  if (!venue.photoUrl) {
    return <IconTile name="soccer-field" />;
  }
  return (
    <Image aria-hidden source={{ uri: buildServerUrl(venue.photoUrl) }} style={styles.thumbnail} />
  );
}

export function VenuePhoto({ venue }: { venue: VenueListing }): ReactNode {
  if (!venue.photoUrl) {
    return null;
  }
  return (
    <Image aria-hidden source={{ uri: buildServerUrl(venue.photoUrl) }} style={styles.photo} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.tile },
  photo: { width: '100%', height: fieldsSizes.venuePhoto, borderRadius: radius.tile },
});
