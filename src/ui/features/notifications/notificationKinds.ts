import type { NotificationKind } from '@data/queries/notifications';
import type { IconName } from '@ui/shared/components';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  reminder: 'bell-ring-outline',
  schedule: 'calendar-edit',
  availabilityRequest: 'account-question-outline',
  booking: 'soccer-field',
  team: 'shield-account-outline',
  league: 'trophy-outline',
  rating: 'star-outline',
  friend: 'account-multiple-outline',
  chat: 'message-text-outline',
};

export const KIND_GROUPS: { name: 'games' | 'community'; kinds: NotificationKind[] }[] = [
  { name: 'games', kinds: ['reminder', 'schedule', 'availabilityRequest', 'booking'] },
  { name: 'community', kinds: ['team', 'league', 'rating', 'friend', 'chat'] },
];
