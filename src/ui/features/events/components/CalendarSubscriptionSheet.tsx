import Clipboard from '@react-native-clipboard/clipboard';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { useCalendarSubscription, useResetCalendarSubscription } from '@data/queries/calendars';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  Row,
  SectionPlaceholder,
  Sheet,
  type SheetStateProps,
  SkeletonBlock,
  Text,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { sizes } from '@ui/shared/theme';

function SubscriptionLink({ url }: { url: string }): ReactNode {
  const resetSubscription = useResetCalendarSubscription();
  const resetConfirmation = useDisclosure();
  const [copiedUrl, setCopiedUrl] = useState<string | null>(null);
  const [hasCalendarApp, setHasCalendarApp] = useState(true);

  const openCalendarApp = (): void => {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => setHasCalendarApp(false));
  };
  const copyUrl = (): void => {
    Clipboard.setString(url);
    setCopiedUrl(url);
  };

  if (resetConfirmation.isOpen) {
    return (
      <>
        <Banner icon="alert-outline" message={t('events.calendar.resetWarning')} />
        {resetSubscription.isError && (
          <ErrorBanner message={getErrorMessage(resetSubscription.error)} />
        )}
        <Button
          label={t('events.calendar.reset')}
          variant="danger"
          isBusy={resetSubscription.isPending}
          onPress={() =>
            resetSubscription.mutate(undefined, { onSuccess: resetConfirmation.close })
          }
        />
        <Button
          label={t('events.calendar.keep')}
          variant="secondary"
          onPress={resetConfirmation.close}
        />
      </>
    );
  }
  return (
    <>
      {resetSubscription.isSuccess && (
        <Banner
          icon="check-circle-outline"
          tone="accent"
          message={t('events.calendar.resetDone')}
        />
      )}
      <Card padding="md" gap="xs">
        <Text variant="captionStrong" numberOfLines={1}>
          {url}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('events.calendar.privacy')}
        </Text>
      </Card>
      {!hasCalendarApp && (
        <Banner icon="calendar-alert" message={t('events.calendar.noCalendarApp')} />
      )}
      <Button
        label={t('events.calendar.subscribe')}
        icon="calendar-plus"
        onPress={openCalendarApp}
      />
      <Row gap="md">
        <Button
          label={t(copiedUrl === url ? 'events.calendar.copied' : 'events.calendar.copy')}
          variant="secondary"
          flex
          onPress={copyUrl}
        />
        <Button
          label={t('events.calendar.reset')}
          variant="secondary"
          flex
          onPress={resetConfirmation.open}
        />
      </Row>
    </>
  );
}

function SubscriptionLoader({ leagueId }: { leagueId?: string }): ReactNode {
  const subscriptionQuery = useCalendarSubscription(leagueId);
  return subscriptionQuery.isSuccess ? (
    <SubscriptionLink url={subscriptionQuery.data.url} />
  ) : (
    <SectionPlaceholder
      query={subscriptionQuery}
      skeleton={<SkeletonBlock height={sizes.skeletonHero} />}
    />
  );
}

/** Offers the private feed of the user's own schedule, or of a league's fixtures. */
export function CalendarSubscriptionSheet({
  leagueId,
  ...sheet
}: SheetStateProps & { leagueId?: string }): ReactNode {
  return (
    <Sheet
      {...sheet}
      icon="calendar-sync-outline"
      title={t('events.calendar.title')}
      message={t(leagueId ? 'events.calendar.leagueMessage' : 'events.calendar.ownMessage')}
    >
      <SubscriptionLoader leagueId={leagueId} />
    </Sheet>
  );
}
