import type { Team } from '@data/queries/teams';
import { joinDetails } from '@domain/names';
import { t } from '@ui/shared/i18n';

export function formatTeamDetails(team: Team): string {
  return joinDetails(team.city.name, t('common.playerCount', { count: team.memberCount }));
}
