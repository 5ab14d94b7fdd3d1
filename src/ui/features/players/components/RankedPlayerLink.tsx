import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { RankingRow } from '@data/queries/rankings';
import { Pressable } from '@ui/shared/components';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatRowLabel } from '../formatters';

type RankedPlayerLinkProps = { row: RankingRow; style: StyleProp<ViewStyle>; children: ReactNode };

/** Opens the row's profile, unless the player is private. */
export function RankedPlayerLink({ row, ...props }: RankedPlayerLinkProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { player } = row;
  if (!player) {
    return <View accessible {...props} />;
  }
  return (
    <Pressable
      role="button"
      label={formatRowLabel(row)}
      onPress={() => navigate('PlayerProfile', { playerId: player.id })}
      {...props}
    />
  );
}
