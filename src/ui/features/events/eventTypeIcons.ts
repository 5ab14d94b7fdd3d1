import type { TeamEvent } from '@data/queries/events';
import type { IconName } from '@ui/shared/components';

export const EVENT_TYPE_ICONS: Record<TeamEvent['type'], IconName> = {
  game: 'soccer',
  training: 'whistle-outline',
  other: 'calendar-star',
};
