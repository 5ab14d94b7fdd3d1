import type { ReactNode } from 'react';
import { SCORES } from '@domain/ratings';
import { Avatar, Column, Pressable, Row, Text, TextButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import type { Ratee } from '../hooks/useRatingForm';

const KEY_ROWS = [SCORES.slice(0, SCORES.length / 2), SCORES.slice(SCORES.length / 2)];

type ScoreKeypadProps = {
  ratee: Ratee;
  canSkip: boolean;
  isDisabled: boolean;
  onScore(score: number): void;
  onReset(): void;
  onSkip(): void;
};

/** Its position is fixed while the selection advances, so a whole fixture takes one tap a player. */
export function ScoreKeypad({
  ratee,
  canSkip,
  isDisabled,
  onScore,
  onReset,
  onSkip,
}: ScoreKeypadProps): ReactNode {
  const styles = useStyles();
  const name = ratee.player.displayName;
  return (
    <Column gap="md" style={styles.keypad}>
      <Row gap="xxl">
        <Row flex>
          <Avatar player={ratee.player} size="xs" />
          <Text variant="heading" isCompact flex>
            {name}
          </Text>
        </Row>
        {ratee.score !== ratee.myScore && !isDisabled && (
          <TextButton label={t('ratings.undo')} onPress={onReset} />
        )}
        {canSkip && <TextButton label={t('ratings.skip')} onPress={onSkip} />}
      </Row>
      <Column gap="sm" role="radiogroup" aria-label={t('ratings.scoreFor', { name })}>
        {KEY_ROWS.map((scores, rowIndex) => (
          <Row key={rowIndex}>
            {scores.map(score => (
              <Pressable
                key={score}
                role="radio"
                label={`${score}, ${t(`ratings.scores.score${score}`)}`}
                aria-checked={score === ratee.score}
                disabled={isDisabled}
                onPress={() => onScore(score)}
                style={[styles.key, score === ratee.score && styles.selectedKey]}
              >
                <Text
                  variant="heading"
                  color={score === ratee.score ? 'onPrimary' : 'text'}
                  isCompact
                >
                  {score}
                </Text>
              </Pressable>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: { paddingBottom: spacing.xs },
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  selectedKey: { backgroundColor: colors.primary },
}));
