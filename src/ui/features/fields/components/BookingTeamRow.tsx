import type { ReactNode } from 'react';
import { type Booking, useSetBookingTeam } from '@data/queries/bookings';
import type { Team } from '@data/queries/teams';
import { Crest, IconTile, ListRow, OptionSheet, Text } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

export function BookingTeamRow({
  booking,
  managedTeams,
}: {
  booking: Booking;
  managedTeams: Team[];
}): ReactNode {
  const sheet = useDisclosure();
  const setTeam = useSetBookingTeam(booking.id);
  const { team } = booking;
  return (
    <>
      <ListRow
        leading={team ? <Crest team={team} /> : <IconTile name="account-outline" />}
        title={
          team
            ? t('bookings.checkout.forTeam', { team: team.name })
            : t('bookings.checkout.personal')
        }
        subtitle={t(team ? 'bookings.checkout.forTeamHint' : 'bookings.checkout.personalHint')}
        trailing={
          <Text variant="bodyStrong" color="accent" isCompact>
            {t('bookings.checkout.change')}
          </Text>
        }
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('bookings.checkout.team')}
        options={[
          { value: null, label: t('bookings.checkout.personal') },
          ...managedTeams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={team?.id ?? null}
        onChange={setTeam.mutate}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
