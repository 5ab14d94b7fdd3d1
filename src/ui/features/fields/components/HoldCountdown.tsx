import type { ReactNode } from 'react';
import { formatMinutesAndSeconds, MINUTE_MS } from '@domain/slotTimes';
import { Column, Icon, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { ProgressBar } from './ProgressBar';

const FULL_BAR_MS = 10 * MINUTE_MS;

export function HoldCountdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.card}>
      <Row>
        <Icon name="timer-sand" size="sm" color="warning" />
        <Text variant="captionStrong" color="warning" flex>
          {t('bookings.checkout.holding')}
        </Text>
        <Text role="timer" variant="heading" color="warning" isTabular isCompact>
          {formatMinutesAndSeconds(remainingMs)}
        </Text>
      </Row>
      <ProgressBar fraction={remainingMs / FULL_BAR_MS} color="warning" />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.warningTint },
}));
