import type { ReactNode } from 'react';
import { Icon, RatingBadge, Row } from '@ui/shared/components';

type GameRatingProps = { ratingAvg: number | null; isPlayerOfMatch: boolean };

/** A player's average in one fixture, with a star for the player of the match. */
export function GameRating({ ratingAvg, isPlayerOfMatch }: GameRatingProps): ReactNode {
  if (ratingAvg === null) {
    return null;
  }
  return (
    <Row gap="xs">
      {isPlayerOfMatch && <Icon name="star" size="sm" color="amber" />}
      <RatingBadge rating={ratingAvg} />
    </Row>
  );
}
