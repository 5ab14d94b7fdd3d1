import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { radius, spacing, type Tone, toneColors, useTheme } from '../theme';
import { type Action, TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type BannerProps = {
  icon: IconName;
  message: string;
  tone?: Tone;
  detail?: string;
  action?: Action;
};

export function Banner({
  icon,
  message,
  tone = 'warning',
  detail,
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const hasLargeText = useHasLargeText();
  return (
    <Row
      gap="md"
      justify="flex-end"
      wrap={hasLargeText}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="sm" color={foreground} />
      <Text
        variant="captionStrong"
        color={tone === 'neutral' ? 'text' : foreground}
        flex
        style={hasLargeText && styles.wideMessage}
      >
        {message}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color={foreground} isCompact>
          {detail}
        </Text>
      ) : null}
      {action && <TextButton {...action} color={foreground} />}
    </Row>
  );
}

export function ErrorBanner({ message }: { message: string | undefined }): ReactNode {
  return message ? <Banner icon="alert-circle-outline" tone="danger" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { rowGap: spacing.xs, padding: spacing.md, borderRadius: radius.control },
  // Moves the detail or the action below the message.
  wideMessage: { minWidth: '80%' },
});
