import type { ReactNode } from 'react';
import type { UnratedFixture } from '@data/queries/ratings';
import { formatResult } from '@domain/fixtures';
import { Card, Column, IconTile, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { RemainingTimeBadge } from './RemainingTimeBadge';

export function UnratedFixtureCard({ fixture, ratingClosesAt }: UnratedFixture): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Pressable
      role="button"
      label={`${t('ratings.title')}, ${formatResult(fixture)}`}
      onPress={() => navigate('RatePlayers', { fixtureId: fixture.id })}
    >
      <Card padding="md">
        <Row gap="md">
          <IconTile name="star" tone="warning" />
          <Column gap="xxs" flex>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="bodyStrong">{t('ratings.title')}</Text>
              <RemainingTimeBadge closesAt={ratingClosesAt} />
            </Row>
            <Text variant="caption" color="secondaryText">
              {formatResult(fixture)}
            </Text>
          </Column>
        </Row>
      </Card>
    </Pressable>
  );
}
