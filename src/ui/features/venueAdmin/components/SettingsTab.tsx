import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUserId } from '@data/auth/session';
import {
  useCloseVenue,
  useRemovePitch,
  useRemoveVenueOperator,
  useSetVenuePhoto,
  useVenueOperators,
} from '@data/queries/venueAdmin';
import type { Pitch, Venue } from '@data/queries/venues';
import { formatShortAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { formatPitchSize, VenueHero } from '@ui/features/fields';
import {
  ConfirmRow,
  ListGroup,
  ListRow,
  PhotoField,
  QueryView,
  ScrollContent,
  Section,
  showToast,
  SkeletonDetail,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { OperatorsSection } from './OperatorsSection';
import { RemoveButton } from './RemoveButton';

function PitchRow({ pitch, onPress }: { pitch: Pitch; onPress(): void }): ReactNode {
  const removePitch = useRemovePitch(pitch.id);
  return (
    <ListRow
      icon="soccer-field"
      title={pitch.name}
      subtitle={joinDetails(
        formatPitchSize(pitch.size),
        t('fields.minutes', { count: pitch.slotMinutes }),
        formatShortAmount(pitch.pricePerSlot, pitch.currency),
      )}
      controls={
        <RemoveButton
          name={pitch.name}
          consequence={t('venueAdmin.settings.removePitchMessage')}
          onConfirm={removePitch.mutate}
        />
      }
      onPress={onPress}
    />
  );
}

export function SettingsTab({ venue }: { venue: Venue }): ReactNode {
  const venueId = venue.id;
  const navigation = useAppNavigation();
  const operatorsQuery = useVenueOperators(venueId);
  const setPhoto = useSetVenuePhoto(venueId);
  const closeVenue = useCloseVenue(venueId);
  const removeOperator = useRemoveVenueOperator(venueId);
  const currentUserId = useCurrentUserId();

  const exitScreen = (toastText: string): void => {
    showToast(toastText);
    navigation.popTo('OperatorVenues');
  };
  const confirmRemoval = (userId: string): void =>
    removeOperator.mutate(userId, {
      onSuccess: () => userId === currentUserId && exitScreen(t('venueAdmin.settings.removedSelf')),
    });

  return (
    <QueryView
      query={operatorsQuery}
      skeleton={<SkeletonDetail />}
      unavailableMessage={t('venueAdmin.notOperator')}
    >
      {operators => (
        <ScrollContent>
          <PhotoField
            label={t(
              venue.photoUrl ? 'venueAdmin.settings.changePhoto' : 'venueAdmin.settings.addPhoto',
            )}
            hasPhoto={venue.photoUrl !== null}
            setPhoto={setPhoto}
          >
            <View style={styles.preview}>
              <VenueHero venue={venue} date={venue.firstBookableDate} />
            </View>
          </PhotoField>
          <ListGroup>
            <ListRow
              icon="pencil-outline"
              title={t('venueAdmin.settings.details')}
              onPress={() => navigation.navigate('EditVenue', { venueId })}
            />
            <ListRow
              icon="eye-outline"
              title={t('venueAdmin.settings.publicPage')}
              onPress={() => navigation.navigate('VenueDetail', { venueId })}
            />
          </ListGroup>
          <Section title={t('venueAdmin.settings.pitches')} isMinor>
            <ListGroup>
              {venue.pitches.map(pitch => (
                <PitchRow
                  key={pitch.id}
                  pitch={pitch}
                  onPress={() => navigation.navigate('EditPitch', { venueId, pitchId: pitch.id })}
                />
              ))}
              <ListRow
                icon="plus"
                title={t('venueAdmin.pitchForm.add')}
                onPress={() => navigation.navigate('EditPitch', { venueId })}
              />
            </ListGroup>
          </Section>
          <OperatorsSection venueId={venueId} operators={operators} onRemove={confirmRemoval} />
          <ListGroup>
            <ConfirmRow
              icon="store-off-outline"
              label={t('venueAdmin.settings.close')}
              title={t('venueAdmin.settings.closeTitle', { venue: venue.name })}
              message={t('venueAdmin.settings.closeMessage')}
              onConfirm={() =>
                closeVenue.mutate(undefined, {
                  onSuccess: () => exitScreen(t('venueAdmin.settings.closed')),
                })
              }
            />
          </ListGroup>
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'stretch' },
});
