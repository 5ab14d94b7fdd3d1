import { type ReactNode, useState } from 'react';
import type { PlayerGame } from '@data/queries/players';
import { formatDate } from '@domain/dates';
import { getScoreOutcome } from '@domain/fixtures';
import { joinDetails } from '@domain/names';
import { formatCounts } from '@ui/features/activities';
import { GameRating } from '@ui/features/ratings';
import { Crest, ListGroup, ListRow, Section, TextButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

const COLLAPSED_GAME_COUNT = 5;

function GameRow({ game }: { game: PlayerGame }): ReactNode {
  const { navigate } = useAppNavigation();
  const title = t('players.games.opponent', { name: game.opponent.name });
  const subtitle = joinDetails(
    formatDate(game.startsAt, game.timezone, 'dayMonth'),
    t(`players.games.outcomes.${getScoreOutcome(game.goalsFor, game.goalsAgainst)}`, {
      score: `${game.goalsFor}–${game.goalsAgainst}`,
    }),
    formatCounts(game),
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(
        title,
        subtitle,
        game.ratingAvg !== null && t('common.rating', { value: game.ratingAvg.toFixed(1) }),
        game.isPlayerOfMatch && t('ratings.playerOfMatch'),
      )}
      leading={<Crest team={game.opponent} size="sm" />}
      trailing={<GameRating {...game} />}
      onPress={() => navigate('FixtureDetail', { fixtureId: game.fixtureId })}
    />
  );
}

export function RecentGames({ games }: { games: PlayerGame[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_GAME_COUNT);
  return (
    <Section
      title={t('players.games.title')}
      trailing={
        games.length > visibleCount && (
          <TextButton label={t('common.showMore')} onPress={() => setVisibleCount(games.length)} />
        )
      }
    >
      <ListGroup>
        {games.length === 0 && (
          <ListRow
            icon="soccer-field"
            title={t('players.games.emptyTitle')}
            subtitle={t('players.games.emptyMessage')}
          />
        )}
        {games.slice(0, visibleCount).map(game => (
          <GameRow key={game.fixtureId} game={game} />
        ))}
      </ListGroup>
    </Section>
  );
}
