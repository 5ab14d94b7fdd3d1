import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="sm" color={foreground} />
      <Text variant="captionStrong" color={tone === 'neutral' ? 'text' : foreground} flex>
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
  banner: { padding: spacing.md, borderRadius: radius.control },
});
