import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useMe } from '@data/queries/me';
import {
  type MatchStats,
  type ProPlayer,
  type Stats,
  type StatsPeriod,
  usePlayerMatchStats,
} from '@data/queries/stats';
import { joinDetails } from '@domain/names';
import { t } from '@ui/shared/i18n';
import { formatPeriodLength } from '../formatPeriod';

export const COMPARISON_KINDS = ['past', 'friend', 'pro'] as const;

export type ComparisonKind = (typeof COMPARISON_KINDS)[number];

export type ComparisonSide = {
  player: { id: string; displayName: string; photoUrl?: string | null };
  name: string;
  details: string;
  stats: MatchStats;
};

export type Comparison = { kind: ComparisonKind; own: ComparisonSide; other: ComparisonSide };

export type ComparisonState = {
  kind: ComparisonKind;
  setKind(kind: ComparisonKind): void;
  /** False until the friend or the pro that `kind` needs is chosen. */
  hasTarget(kind: ComparisonKind): boolean;
  setFriend(friend: PlayerSummary): void;
  setProPlayer(proPlayer: ProPlayer): void;
  friendQuery: UseQueryResult<MatchStats>;
  /** Undefined until both sides are chosen and loaded. */
  comparison: Comparison | undefined;
};

function buildSide(
  player: ComparisonSide['player'],
  stats: MatchStats,
  season?: string,
): ComparisonSide {
  const details = joinDetails(season, t('stats.compare.gameCount', { count: stats.matches }));
  return { player, name: player.displayName, details, stats };
}

export function useComparison(stats: Stats | undefined, period: StatsPeriod): ComparisonState {
  const me = useMe().data;
  const [kind, setKind] = useState<ComparisonKind>('past');
  const [friend, setFriend] = useState<PlayerSummary>();
  const [proPlayer, setProPlayer] = useState<ProPlayer>();
  const friendQuery = usePlayerMatchStats(friend?.id, period);

  const own = me && stats && buildSide(me, stats.current.matchStats);
  const other = {
    past: me &&
      stats && {
        ...buildSide(me, stats.previous.matchStats),
        name: t('stats.previousPeriod', { period: formatPeriodLength(period) }),
      },
    friend: friend && friendQuery.data && buildSide(friend, friendQuery.data),
    pro:
      proPlayer &&
      buildSide({ id: proPlayer.name, displayName: proPlayer.name }, proPlayer, proPlayer.season),
  }[kind];

  return {
    kind,
    setKind,
    hasTarget: targetKind => Boolean({ past: me, friend, pro: proPlayer }[targetKind]),
    setFriend,
    setProPlayer,
    friendQuery,
    comparison: own && other && { kind, own, other },
  };
}
