import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useCurrentUserId } from '@data/auth/session';
import { useAddLeagueAdmin, useLeagueAdmins, useRemoveLeagueAdmin } from '@data/queries/leagues';
import {
  Button,
  Header,
  ListGroup,
  MenuButton,
  PlayerPickerSheet,
  PlayerRow,
  QueryView,
  Screen,
  ScrollContent,
  Text,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';

function AdminMenu({ leagueId, admin }: { leagueId: string; admin: PlayerSummary }): ReactNode {
  const removeAdmin = useRemoveLeagueAdmin(leagueId, admin.id);
  const name = admin.displayName;
  return (
    <MenuButton
      title={name}
      isPlain
      actions={[
        {
          label: t('leagueAdmin.admins.remove'),
          icon: 'account-remove-outline',
          isDestructive: true,
          confirmation: {
            title: t('leagueAdmin.admins.removeTitle', { name }),
            message: t('leagueAdmin.admins.removeMessage', { name }),
          },
          onPress: () => removeAdmin.mutate(),
        },
      ]}
    />
  );
}

export function LeagueAdminsScreen({ route }: ScreenProps<'LeagueAdmins'>): ReactNode {
  const { leagueId } = route.params;
  const userId = useCurrentUserId();
  const adminsQuery = useLeagueAdmins(leagueId);
  const addAdmin = useAddLeagueAdmin(leagueId);
  const pickerSheet = useDisclosure();
  const isAdmin = adminsQuery.data?.some(admin => admin.id === userId);
  return (
    <Screen
      header={<Header title={t('leagueAdmin.admins.title')} />}
      footer={
        isAdmin && (
          <Button
            label={t('leagueAdmin.admins.add')}
            isBusy={addAdmin.isPending}
            onPress={pickerSheet.open}
          />
        )
      }
    >
      <QueryView query={adminsQuery}>
        {admins => (
          <ScrollContent isRefreshable>
            <Text color="secondaryText">
              {t(admins.length > 0 ? 'leagueAdmin.admins.hint' : 'leagues.closed')}
            </Text>
            {admins.length > 0 && (
              <ListGroup>
                {admins.map(admin => (
                  <PlayerRow
                    key={admin.id}
                    player={admin}
                    subtitle={admin.id === userId ? t('common.you') : null}
                    controls={
                      isAdmin &&
                      admins.length > 1 && <AdminMenu leagueId={leagueId} admin={admin} />
                    }
                  />
                ))}
              </ListGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
      <PlayerPickerSheet
        title={t('leagueAdmin.admins.add')}
        onSelect={player => addAdmin.mutate(player.id)}
        isOpen={pickerSheet.isOpen}
        onClose={pickerSheet.close}
      />
    </Screen>
  );
}
