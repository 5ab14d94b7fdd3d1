import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SCORES } from '@domain/ratings';
import {
  Avatar,
  Badge,
  Column,
  Icon,
  IconNote,
  ListGroupCell,
  ListRow,
  Text,
  VirtualList,
} from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, gutter, spacing } from '@ui/shared/theme';
import { formatEntryDetails } from '../formatters';
import type { Ratee } from '../hooks/useRatingForm';

function RateeScore({ ratee }: { ratee: Ratee }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const score = SCORES.find(value => value === ratee.score);
  if (!score) {
    return <Icon name="star-outline" color="inputOutline" />;
  }
  if (score === ratee.myScore) {
    return (
      <Badge icon="check" label={isNarrow ? String(score) : t('ratings.sentScore', { score })} />
    );
  }
  return (
    <Column align="flex-end">
      <Text variant="title" color="accent" isTabular isCompact>
        {score}
      </Text>
      <Text variant="small" color="secondaryText" isCompact>
        {t(`ratings.scores.score${score}`)}
      </Text>
    </Column>
  );
}

type RateeListProps = { ratees: Ratee[]; selectedRatee: Ratee; onSelect(playerId: string): void };

/** One side's players. It scrolls to keep the selected one in view. */
export function RateeList({ ratees, selectedRatee, onSelect }: RateeListProps): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Ratee>>(null);
  const isAnimated = !useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const selectedIndex = ratees.indexOf(selectedRatee);
  useEffect(() => {
    if (isLoaded) {
      void list.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: isAnimated,
      });
    }
  }, [selectedIndex, isLoaded, isAnimated]);

  return (
    <VirtualList
      ref={list}
      data={ratees}
      keyExtractor={ratee => ratee.player.id}
      renderItem={({ item: ratee, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === ratees.length - 1}>
          <View style={index === selectedIndex && styles.selectedRow}>
            <ListRow
              title={ratee.player.displayName}
              subtitle={formatEntryDetails(ratee)}
              accessibilityLabel={`${ratee.player.displayName}, ${ratee.score ?? t('ratings.notRated')}`}
              leading={<Avatar player={ratee.player} />}
              trailing={<RateeScore ratee={ratee} />}
              onPress={() => onSelect(ratee.player.id)}
            />
          </View>
        </ListGroupCell>
      )}
      ListFooterComponent={<View style={styles.footer} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <IconNote icon="lock-outline" message={t('ratings.anonymous')} />
        </View>
      }
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: gutter },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { height: spacing.md },
  selectedRow: { backgroundColor: colors.accentTint },
}));
