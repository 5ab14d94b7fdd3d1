import type { ReactNode } from 'react';
import { useMe } from '@data/queries/me';
import { usePlayerProfile } from '@data/queries/players';
import { ConfirmEmailBanner } from '@ui/features/auth';
import { PlayerHero, PlayerHistory, PlayerTotals } from '@ui/features/players';
import {
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  SectionPlaceholder,
  SkeletonDetail,
  TabHeader,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { MeMenu } from '../components/MeMenu';

export function MeScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const meQuery = useMe();
  const profileQuery = usePlayerProfile(meQuery.data?.id);
  const profile = profileQuery.data;
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.me')}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                label={t('account.editProfile')}
                onPress={() => navigate('EditProfile')}
              />
              <IconButton
                icon="cog-outline"
                label={t('account.settings.title')}
                onPress={() => navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <QueryView query={meQuery} skeleton={<SkeletonDetail />}>
        {me => (
          <ScrollContent isRefreshable>
            <ConfirmEmailBanner />
            <PlayerHero player={{ ...me, cityName: me.city?.name ?? null }} profile={profile} />
            <PlayerTotals profile={profile} />
            <MeMenu />
            <ListGroup>
              <ListRow
                icon="history"
                title={t('activities.title')}
                onPress={() => navigate('Activities')}
              />
            </ListGroup>
            {profile ? (
              <PlayerHistory profile={profile} />
            ) : (
              <SectionPlaceholder query={profileQuery} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
