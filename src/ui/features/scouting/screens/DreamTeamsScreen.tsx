import type { ReactNode } from 'react';
import { useDreamTeams } from '@data/queries/dreamTeams';
import { Button, EmptyState, Header, PagedList, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { DreamTeamCard } from '../components/DreamTeamCard';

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
        layout="cards"
        getKey={dreamTeam => dreamTeam.id}
        renderItem={dreamTeam => (
          <DreamTeamCard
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
