import type { ReactNode } from 'react';
import type { PlayerProfile } from '@data/queries/players';
import { getFirstName } from '@domain/names';
import { MessageButton } from '@ui/features/chat';
import { FriendButton } from '@ui/features/friends';
import { InviteToTeamSheet } from '@ui/features/invites';
import { Button, Column, IconNote, Row } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function PlayerActions({ profile }: { profile: PlayerProfile }): ReactNode {
  const { navigate } = useAppNavigation();
  const inviteSheet = useDisclosure();
  const { status, fixtureId } = profile.ratingEligibility;
  return (
    <Column gap="sm">
      <Row>
        <FriendButton player={profile} />
        <MessageButton playerId={profile.id} />
      </Row>
      <Row>
        <Button
          label={t('players.rate')}
          icon="star"
          variant={status === 'open' ? 'primary' : 'secondary'}
          isSmall
          flex
          isDisabled={status !== 'open'}
          onPress={() => fixtureId && navigate('RatePlayers', { fixtureId, playerId: profile.id })}
        />
        {profile.invitableTeams.length > 0 && (
          <Button
            label={t('invites.inviteToTeam')}
            variant="secondary"
            isSmall
            flex
            onPress={inviteSheet.open}
          />
        )}
      </Row>
      {status !== 'open' && (
        <IconNote
          icon="information-outline"
          message={t(`players.rateDisabled.${status}`, { name: getFirstName(profile.displayName) })}
        />
      )}
      <InviteToTeamSheet
        isOpen={inviteSheet.isOpen}
        onClose={inviteSheet.close}
        playerId={profile.id}
        managedTeams={profile.invitableTeams}
      />
    </Column>
  );
}
