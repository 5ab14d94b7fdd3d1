import { useSessionStore } from '@data/auth/session';
import { useWriteStore } from '@data/offline/writeStore';
import { submitAnswer } from '@data/queries/availability';
import { applyQueuedAnswer, clearDeviceNotifications } from '@data/reminders/deviceNotifications';
import { runBackgroundSync } from '@data/reminders/notificationSync';
import type { PlatformServices } from '@platform/services';
import type { LocalNotification } from '@platform/services/localNotifications';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { useTappedLinkStore } from './hooks/useTappedNotification';
import { KIND_GROUPS } from './notificationKinds';

function buildFailureNotification(original: LocalNotification, error: unknown): LocalNotification {
  return {
    ...original,
    body: t('notifications.answerFailed', { reason: getErrorMessage(error) }),
    answerEventId: null,
  };
}

/** Registers what must also work without a screen: taps, answers, background refresh and sign-out. */
export async function initializeNotifications(
  services: PlatformServices,
  sessionRestoration: Promise<void>,
): Promise<void> {
  const { localNotifications, backgroundRefresh, crashReporter } = services;

  async function syncIfSignedIn(): Promise<void> {
    await sessionRestoration;
    if (useSessionStore.getState().credentials) {
      await runBackgroundSync(services);
    }
  }

  async function handleAnswer(
    notification: LocalNotification,
    answer: 'yes' | 'no',
  ): Promise<void> {
    await sessionRestoration;
    if (notification.answerEventId) {
      await submitAnswer(notification.answerEventId, answer, notification.title).then(
        syncIfSignedIn,
        error => localNotifications.showNotification(buildFailureNotification(notification, error)),
      );
    }
  }

  useSessionStore.subscribe((session, previousSession) => {
    if (
      previousSession.credentials &&
      previousSession.credentials.userId !== session.credentials?.userId
    ) {
      clearDeviceNotifications(localNotifications).catch(crashReporter.reportError);
    }
  });
  useWriteStore.subscribe(({ writes }, { writes: previousWrites }) => {
    for (const { id, kind, targetId } of writes) {
      if (kind === 'setAnswer' && !previousWrites.some(write => write.id === id)) {
        applyQueuedAnswer(localNotifications, targetId).catch(crashReporter.reportError);
      }
    }
  });
  await Promise.all([
    localNotifications.initialize({
      channels: KIND_GROUPS.flatMap(group => group.kinds).map(id => ({
        id,
        name: t(`notifications.kinds.${id}.title`),
      })),
      answerLabels: { yes: t('events.answers.yes'), no: t('events.answers.no') },
      onOpen: ({ link }) => useTappedLinkStore.setState({ link }),
      onAnswer: handleAnswer,
    }),
    backgroundRefresh.registerTask(syncIfSignedIn),
  ]);
}
