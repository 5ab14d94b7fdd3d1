import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Availability } from '@data/queries/availability';
import { AVAILABILITY_ANSWERS } from '@domain/availability';
import { Icon, Pressable, Row, Text } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import { type ColorName, radius, sizes, spacing, useTheme } from '@ui/shared/theme';
import { eventSizes } from '@ui/shared/theme/features/events';

type ButtonColors = Record<
  'selected' | 'unselected',
  { background: ColorName; foreground: ColorName }
>;

const CARD_COLORS: ButtonColors = {
  selected: { background: 'primary', foreground: 'onPrimary' },
  unselected: { background: 'raised', foreground: 'text' },
};
const HERO_COLORS: ButtonColors = {
  selected: { background: 'heroText', foreground: 'heroMiddle' },
  unselected: { background: 'heroFill', foreground: 'heroText' },
};

type AvailabilityButtonsProps = {
  availability: Availability;
  /** Uses the hero card's colours and omits the counts. */
  isOnHero?: boolean;
};

export function AvailabilityButtons({
  availability,
  isOnHero,
}: AvailabilityButtonsProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const isNarrow = useIsNarrowScreen();
  const { selected, unselected } = isOnHero ? HERO_COLORS : CARD_COLORS;
  return (
    <Row role="radiogroup" aria-label={t('events.availability.label')}>
      {AVAILABILITY_ANSWERS.map(answer => {
        const isSelected = answer === availability.myAnswer;
        const { background, foreground } = isSelected ? selected : unselected;
        const answerLabel = t(`events.answers.${answer}`);
        const count = availability.availabilityCounts[answer];
        const label = isOnHero
          ? answerLabel
          : t('events.availability.answerCount', { answer: answerLabel, count });
        const selectAnswer = (): void => {
          if (!isSelected) {
            haptics.playSelection();
            availability.setAnswer(answer);
          }
        };
        return (
          <Pressable
            key={answer}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={selectAnswer}
            style={[
              styles.button,
              isNarrow && isSelected && styles.widened,
              { backgroundColor: colors[background] },
            ]}
          >
            {isSelected && (
              <Icon
                name={availability.isPending ? 'clock-outline' : 'check-bold'}
                size="xs"
                color={foreground}
              />
            )}
            <Text
              variant={isNarrow && !isOnHero ? 'captionStrong' : 'bodyBold'}
              color={foreground}
              isCompact
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.tile,
  },
  widened: { flex: eventSizes.selectedAnswerFlex },
});
