import type { ReactNode } from 'react';
import { type DreamTeam, useDreamTeams } from '@data/queries/dreamTeams';
import { calculateAverageRating } from '@domain/lineup';
import { joinDetails } from '@domain/names';
import {
  Button,
  EmptyState,
  Header,
  ListRow,
  PagedList,
  RatingBadge,
  Screen,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';

function DreamTeamRow({
  dreamTeam: { name, formation, slots },
  onPress,
}: {
  dreamTeam: DreamTeam;
  onPress(): void;
}): ReactNode {
  const rating = calculateAverageRating(slots.map(slot => slot.player));
  const joinedCount = slots.filter(slot => slot.membershipStatus === 'active').length;
  return (
    <ListRow
      icon="soccer-field"
      title={name}
      subtitle={joinDetails(
        formation,
        t('scouting.board.filledCount', { count: slots.length }),
        joinedCount > 0 && t('scouting.board.joinedCount', { count: joinedCount }),
      )}
      trailing={rating === null ? undefined : <RatingBadge rating={rating} />}
      onPress={onPress}
    />
  );
}

export function DreamTeamsScreen({ navigation }: ScreenProps<'DreamTeams'>): ReactNode {
  return (
    <Screen
      header={<Header title={t('scouting.dreamTeams')} />}
      footer={
        <Button
          label={t('scouting.newDreamTeam')}
          icon="plus"
          onPress={() => navigation.navigate('DreamTeamBoard')}
        />
      }
    >
      <PagedList
        query={useDreamTeams()}
        getKey={dreamTeam => dreamTeam.id}
        renderItem={dreamTeam => (
          <DreamTeamRow
            dreamTeam={dreamTeam}
            onPress={() => navigation.navigate('DreamTeamBoard', { dreamTeamId: dreamTeam.id })}
          />
        )}
        empty={
          <EmptyState
            icon="star"
            title={t('scouting.emptyTitle')}
            message={t('scouting.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
