import type { ComponentProps, ReactNode } from 'react';
import { AnswerButtons } from './AnswerButtons';
import { IconButton } from './IconButton';
import { PlayerRow } from './PlayerRow';

type RequestRowProps = Pick<ComponentProps<typeof PlayerRow>, 'player' | 'subtitle'> & {
  isIncoming: boolean;
  withdrawLabel: string;
  isBusy: boolean;
  onAccept(): void;
  /** Declines an incoming request, or withdraws an outgoing one. */
  onRemove(): void;
};

/** A pending request from a player, or to one. */
export function RequestRow({
  player,
  subtitle,
  isIncoming,
  withdrawLabel,
  isBusy,
  onAccept,
  onRemove,
}: RequestRowProps): ReactNode {
  const controls = isIncoming ? (
    <AnswerButtons
      subject={player.displayName}
      isBusy={isBusy}
      onAccept={onAccept}
      onDecline={onRemove}
    />
  ) : (
    <IconButton icon="close" label={withdrawLabel} onPress={onRemove} isPlain />
  );
  return <PlayerRow player={player} subtitle={subtitle} controls={controls} />;
}
