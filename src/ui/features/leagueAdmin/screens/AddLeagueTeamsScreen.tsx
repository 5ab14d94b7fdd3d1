import type { ReactNode } from 'react';
import type { Schemas } from '@data/api/types';
import { useAddLeagueTeam, useTeamCandidates } from '@data/queries/leagueEntries';
import type { League } from '@data/queries/leagues';
import { joinDetails } from '@domain/names';
import { formatLeagueDetails } from '@ui/features/leagues';
import {
  Button,
  Crest,
  Header,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  Section,
  showToast,
  Spinner,
  Text,
  TextField,
  Toolbar,
} from '@ui/shared/components';
import { useSearchText } from '@ui/shared/hooks/useSearchText';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { MAX_TEAM_NAME_LENGTH, teamNameSchema } from '@ui/shared/schemas/teamName';
import { AdminLeagueLoader } from '../components/AdminLoaders';
import { EnteredTeams } from '../components/EnteredTeams';
import { normalizeName } from '../normalizeName';

function TeamSearch({ league }: { league: League }): ReactNode {
  const goBack = useGoBack();
  const search = useSearchText();
  const candidatesQuery = useTeamCandidates(league.id, search.query);
  const addLeagueTeam = useAddLeagueTeam(league.id);
  const name = teamNameSchema.safeParse(search.text).data;
  const searchKey = normalizeName(search.text);
  const matchingEntries = league.entries.filter(
    ({ team, status }) => status !== 'withdrawn' && normalizeName(team.name).includes(searchKey),
  );
  const isNameTaken = matchingEntries.some(({ team }) => normalizeName(team.name) === searchKey);

  const addTeam = (request: Schemas['AddLeagueTeamRequest']): void => {
    if (addLeagueTeam.isPending) {
      return;
    }
    addLeagueTeam.mutate(request, {
      onSuccess({ status, team }) {
        showToast(
          t(status === 'pending' ? 'leagueAdmin.addTeams.invited' : 'leagueAdmin.addTeams.added', {
            team: team.name,
          }),
        );
        // The next name may have been typed during the request.
        search.setText(text => (text === search.text ? '' : text));
      },
    });
  };

  return (
    <Screen
      header={
        <Header
          title={t('leagueAdmin.addTeams.title')}
          subtitle={formatLeagueDetails(league)}
          isModal
          actions={<Button label={t('common.done')} isSmall onPress={goBack} />}
        />
      }
    >
      <Toolbar>
        <TextField
          label={t('leagueAdmin.addTeams.search')}
          placeholder={t('leagueAdmin.addTeams.placeholder')}
          value={search.text}
          onChangeText={search.setText}
          maxLength={MAX_TEAM_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {name !== undefined && !isNameTaken && (
          <ListGroup>
            <ListRow
              icon="plus"
              title={t('leagueAdmin.addTeams.addByName', { name })}
              subtitle={t('leagueAdmin.addTeams.addByNameHint')}
              trailing={addLeagueTeam.isPending && <Spinner />}
              onPress={() => addTeam({ name })}
            />
          </ListGroup>
        )}
      </Toolbar>
      <PagedList
        query={candidatesQuery}
        getKey={team => team.id}
        header={<Section title={t('leagueAdmin.addTeams.registered')} isMinor />}
        footer={<EnteredTeams entries={matchingEntries} />}
        empty={
          <Text color="secondaryText">
            {t(search.query ? 'leagueAdmin.addTeams.noMatch' : 'leagueAdmin.addTeams.empty')}
          </Text>
        }
        renderItem={team => (
          <ListRow
            title={team.name}
            subtitle={joinDetails(
              team.cityName,
              t('common.playerCount', { count: team.memberCount }),
            )}
            leading={<Crest team={team} size="sm" />}
            controls={
              <Button
                label={t('leagueAdmin.addTeams.invite')}
                accessibilityLabel={t('leagueAdmin.addTeams.inviteTeam', { team: team.name })}
                variant="secondary"
                isSmall
                isBusy={addLeagueTeam.isPending && addLeagueTeam.variables.teamId === team.id}
                onPress={() => addTeam({ teamId: team.id })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

export function AddLeagueTeamsScreen({ route }: ScreenProps<'AddLeagueTeams'>): ReactNode {
  return (
    <AdminLeagueLoader leagueId={route.params.leagueId} title={t('leagueAdmin.addTeams.title')}>
      {league => <TeamSearch league={league} />}
    </AdminLeagueLoader>
  );
}
