import { useRelationship } from '@data/queries/friends';
import { useSetPlayerBlocked } from '@data/queries/safety';
import { type SheetAction, showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Returns the Report and Block (or Unblock) entries of a player's ActionSheet. */
export function usePlayerSafetyActions({
  id,
  displayName: name,
}: {
  id: string;
  displayName: string;
}): SheetAction[] {
  const navigation = useAppNavigation();
  const isBlocked = useRelationship(id).data?.status === 'blocked';
  const setBlocked = useSetPlayerBlocked(id);

  const reportAction: SheetAction = {
    label: t('safety.report.titles.player'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { targetType: 'player', targetId: id }),
  };
  const unblockAction: SheetAction = {
    label: t('safety.block.unblock'),
    icon: 'account-check-outline',
    onPress: () => setBlocked.mutate(false),
  };
  const blockAction: SheetAction = {
    label: t('safety.block.action'),
    icon: 'account-cancel-outline',
    isDestructive: true,
    confirmation: {
      title: t('safety.block.confirmTitle', { name }),
      message: t('safety.block.confirmMessage'),
    },
    onPress: () =>
      setBlocked.mutate(true, { onSuccess: () => showToast(t('safety.block.done', { name })) }),
  };
  return [reportAction, isBlocked ? unblockAction : blockAction];
}
