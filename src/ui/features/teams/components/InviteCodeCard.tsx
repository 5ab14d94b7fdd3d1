import Clipboard from '@react-native-clipboard/clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buildServerUrl } from '@data/api/client';
import type { Team } from '@data/queries/teams';
import { useRegenerateInviteCode } from '@data/queries/teamSettings';
import {
  Button,
  Column,
  HeroCard,
  Row,
  showErrorToast,
  showToast,
  Text,
} from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { spacing } from '@ui/shared/theme';

type InviteCodeCardProps = { team: Team; code: string; expiresAt: string };

export function InviteCodeCard({ team, code, expiresAt }: InviteCodeCardProps): ReactNode {
  const { shareSheet } = usePlatform();
  const regenerateCode = useRegenerateInviteCode(team.id);
  const isExpired = Date.parse(expiresAt) <= useServerTime();

  const copyCode = (): void => {
    Clipboard.setString(code);
    showToast(t('teams.inviteCode.copied'));
  };
  const shareLink = (): void => {
    const url = buildServerUrl(`/join/${code}`);
    shareSheet
      .shareText(t('teams.inviteCode.shareMessage', { team: team.name, code, url }))
      .catch(showErrorToast);
  };

  return (
    <HeroCard gap="lg">
      <Column gap="xs">
        <Text variant="overline" color="heroSecondaryText">
          {t('teams.inviteCode.title')}
        </Text>
        <Text
          variant="display"
          color="heroText"
          selectable
          isCompact
          adjustsFontSizeToFit
          style={[styles.code, isExpired && styles.expired]}
        >
          {code}
        </Text>
        <Text variant="caption" color="heroSecondaryText">
          {isExpired
            ? t('teams.inviteCode.expired')
            : t('teams.inviteCode.validUntil', {
                date: formatZonedDateTime(expiresAt, team.city.timezone),
              })}
        </Text>
      </Column>
      {isExpired ? (
        <Button
          label={t('teams.inviteCode.regenerate')}
          icon="refresh"
          variant="hero"
          isSmall
          isBusy={regenerateCode.isPending}
          onPress={regenerateCode.mutate}
        />
      ) : (
        <Row>
          <Button
            label={t('teams.inviteCode.copy')}
            icon="content-copy"
            variant="hero"
            isSmall
            flex
            onPress={copyCode}
          />
          <Button
            label={t('teams.inviteCode.share')}
            icon="share-variant"
            variant="hero"
            isSmall
            flex
            onPress={shareLink}
          />
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xs },
  expired: { textDecorationLine: 'line-through' },
});
