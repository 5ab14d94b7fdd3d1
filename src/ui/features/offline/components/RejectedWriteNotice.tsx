import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWrites } from '@data/offline/useWrites';
import { enqueueWrite } from '@data/offline/writeQueue';
import { type QueuedWrite, removeWrite, type Write } from '@data/offline/writeStore';
import { formatCalendarDate } from '@domain/dates';
import { Button, Card, Column, IconTile, Row, Text, useToastStore } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';

const FIXTURE_ERROR_CODES: QueuedWrite['errorCode'][] = [
  'appearance_removed',
  'duplicate_activity',
  'fixture_not_played',
  'invalid_input',
  'not_fixture_member',
];

function formatRejectionTitle(write: Write): string {
  if (write.kind !== 'setAnswer') {
    return t(`offline.rejected.${write.kind}`, { date: formatCalendarDate(write.activity.date) });
  }
  const answer = t(`events.answers.${write.answer}`);
  return write.eventTitle
    ? t('offline.rejected.setAnswer', { answer, title: write.eventTitle })
    : t('offline.rejected.setUntitledAnswer', { answer });
}

/** Returns the write without its fixture, if the fixture was the reason for the rejection. */
function buildUnlinkedWrite(write: QueuedWrite): Write | null {
  if (
    write.kind !== 'saveActivity' ||
    !write.activity.fixtureId ||
    !FIXTURE_ERROR_CODES.includes(write.errorCode)
  ) {
    return null;
  }
  return { ...write, activity: { ...write.activity, fixtureId: null, fixture: null } };
}

function NoticeCard({ write, reason }: { write: QueuedWrite; reason: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = formatRejectionTitle(write);
  const unlinkedWrite = buildUnlinkedWrite(write);
  const resolveRejection = useMutation({
    async mutationFn(replacement: Write | null) {
      if (replacement) {
        await enqueueWrite(replacement);
      }
      await removeWrite(write.id);
    },
  });
  useEffect(() => {
    // A form's success toast appears when the write is queued, and would contradict this notice.
    useToastStore.setState({ toast: null });
    AccessibilityInfo.announceForAccessibility(`${title}. ${reason}`);
  }, [title, reason]);

  return (
    <Card style={[styles.notice, { top: insets.top + spacing.sm }]}>
      <Row role="alert" gap="md" align="flex-start">
        <IconTile name="sync-alert" tone="warning" />
        <Column gap="xxs" flex>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {reason}
          </Text>
        </Column>
      </Row>
      {unlinkedWrite && (
        <Button
          label={t('offline.rejected.saveWithoutFixture')}
          isSmall
          onPress={() => resolveRejection.mutate(unlinkedWrite)}
        />
      )}
      <Button
        label={t('offline.rejected.dismiss')}
        variant="secondary"
        isSmall
        onPress={() => resolveRejection.mutate(null)}
      />
    </Card>
  );
}

/** Shows the oldest write that the server rejected, above every screen, until the user dismisses it. */
export function RejectedWriteNotice(): ReactNode {
  const write = useWrites(writes => writes.find(({ errorCode }) => errorCode !== null));
  return write?.errorCode ? (
    <NoticeCard write={write} reason={t(`errors.${write.errorCode}`)} />
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderWidth: sizes.thickBorder,
    borderColor: colors.amber,
    boxShadow: [
      { offsetX: 0, offsetY: spacing.sm, blurRadius: spacing.xxxl, color: colors.backdrop },
    ],
  },
}));
