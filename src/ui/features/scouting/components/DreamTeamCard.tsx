import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DreamTeam } from '@data/queries/dreamTeams';
import { calculateAverageRating } from '@domain/lineup';
import { joinDetails } from '@domain/names';
import {
  Badge,
  Card,
  Column,
  Icon,
  Pressable,
  RatingBadge,
  Row,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { avatarSizes, fixedColors, radius } from '@ui/shared/theme';
import { pitchColors, scoutingSizes } from '@ui/shared/theme/features/scouting';
import { buildDraft, formatDraftSummary } from '../draft';
import { Pitch } from './Pitch';

type DreamTeamCardProps = { dreamTeam: DreamTeam; onPress(): void };

export function DreamTeamCard({ dreamTeam, onPress }: DreamTeamCardProps): ReactNode {
  const { name, formation, slots } = dreamTeam;
  const draft = buildDraft(dreamTeam);
  const rating = calculateAverageRating(draft.lineup);
  const joinedCount = slots.filter(slot => slot.membershipStatus === 'active').length;
  const joinedLabel = joinedCount > 0 && t('scouting.board.joinedCount', { count: joinedCount });
  return (
    <Pressable
      role="button"
      label={joinDetails(name, formation, formatDraftSummary(draft), joinedLabel)}
      onPress={onPress}
    >
      <Card padding="md">
        <Row gap="md">
          <View style={styles.thumbnail}>
            <Pitch
              formation={formation}
              renderSlot={(_, index) => (
                <View style={[styles.dot, draft.lineup[index] && styles.filledDot]} />
              )}
            />
          </View>
          <Column gap="sm" flex>
            <Column gap="xxs">
              <Text variant="heading" numberOfLines={3}>
                {name}
              </Text>
              <Text variant="caption" color="secondaryText">
                {joinDetails(formation, t('scouting.board.filledCount', { count: slots.length }))}
              </Text>
            </Column>
            <Row wrap>
              {rating !== null && <RatingBadge rating={rating} />}
              {joinedLabel ? <Badge icon="check" label={joinedLabel} /> : null}
            </Row>
          </Column>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: scoutingSizes.thumbnailWidth, height: scoutingSizes.thumbnailHeight },
  dot: {
    width: avatarSizes.sm,
    height: avatarSizes.sm,
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: radius.pill,
    backgroundColor: pitchColors.line,
  },
  filledDot: { backgroundColor: fixedColors.heroText },
});
