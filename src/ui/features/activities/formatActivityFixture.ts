import type { ActivityFixture } from '@data/queries/activities';
import { t } from '@ui/shared/i18n';

export function formatActivityFixture(fixture: ActivityFixture): string {
  const { homeTeamName, awayTeamName, homeGoals, awayGoals } = fixture;
  return homeGoals === null || awayGoals === null
    ? t('activities.fixture', { homeTeamName, awayTeamName })
    : t('activities.result', { homeTeamName, awayTeamName, homeGoals, awayGoals });
}
