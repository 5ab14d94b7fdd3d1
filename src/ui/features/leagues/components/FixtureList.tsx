import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TeamSummary } from '@data/api/types';
import { Column, Crest, ListGroupCell, Row, Text, VirtualList } from '@ui/shared/components';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { t } from '@ui/shared/i18n';
import { gutter, sizes, spacing } from '@ui/shared/theme';

export type FixtureSection<Item> = {
  title: string;
  fixtures: readonly Item[];
  byeTeam?: TeamSummary;
  /** A control beside the title. */
  trailing?: ReactNode;
};

type ListItem<Item> = { key: string } & (
  | { type: 'heading'; section: FixtureSection<Item> }
  | { type: 'fixture'; fixture: Item; isFirst: boolean; isLast: boolean }
  | { type: 'bye'; team: TeamSummary; isFirst: boolean }
);

type FixtureListProps<Item> = {
  sections: readonly FixtureSection<Item>[];
  renderFixture(fixture: Item): ReactNode;
  header?: ReactNode;
  empty?: ReactElement;
  isRefreshable?: boolean;
};

function flattenSection<Item>(
  section: FixtureSection<Item>,
  sectionIndex: number,
): ListItem<Item>[] {
  const { fixtures, byeTeam } = section;
  const items: ListItem<Item>[] = [{ type: 'heading', key: `${sectionIndex}`, section }];
  fixtures.forEach((fixture, index) => {
    const isLast = index === fixtures.length - 1 && !byeTeam;
    items.push({
      type: 'fixture',
      key: `${sectionIndex}:${index}`,
      fixture,
      isFirst: index === 0,
      isLast,
    });
  });
  if (byeTeam) {
    items.push({
      type: 'bye',
      key: `${sectionIndex}:bye`,
      team: byeTeam,
      isFirst: fixtures.length === 0,
    });
  }
  return items;
}

/** A virtualised list of fixtures under headings. */
export function FixtureList<Item>({
  sections,
  renderFixture,
  header,
  empty,
  isRefreshable,
}: FixtureListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();

  const renderItem = ({ item }: { item: ListItem<Item> }): ReactElement => {
    switch (item.type) {
      case 'heading':
        return (
          <Row style={styles.heading}>
            <Text role="heading" variant="overline" color="secondaryText" flex style={styles.title}>
              {item.section.title}
            </Text>
            {item.section.trailing}
          </Row>
        );
      case 'fixture':
        return (
          <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
            {renderFixture(item.fixture)}
          </ListGroupCell>
        );
      case 'bye':
        return (
          <ListGroupCell isFirst={item.isFirst} isLast>
            <Row justify="center" style={styles.bye}>
              <Crest team={item.team} size="xs" />
              <Text variant="caption" color="secondaryText">
                {t('leagues.calendar.bye', { team: item.team.name })}
              </Text>
            </Row>
          </ListGroupCell>
        );
    }
  };

  return (
    <VirtualList
      data={sections.flatMap(flattenSection)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      ListEmptyComponent={empty}
      refreshControl={isRefreshable ? refreshControl : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  heading: { minHeight: sizes.chip, marginTop: spacing.xs },
  title: { paddingVertical: spacing.sm },
  bye: { padding: spacing.sm },
});
