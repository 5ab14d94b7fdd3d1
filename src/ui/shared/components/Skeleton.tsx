import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { avatarSizes, radius, sizes, spacing, useTheme } from '../theme';
import { ListGroup } from './Card';
import { Column, Row } from './Layout';

const LINE_WIDTHS = ['70%', '52%', '62%'] as const;

/** Presents a skeleton to a screen reader as one progress indicator. */
export function LoadingState({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </View>
  );
}

type SkeletonBlockProps = { height?: number; width?: DimensionValue; isRound?: boolean };

export function SkeletonBlock({
  height = sizes.skeletonLine,
  width,
  isRound,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = isRound ? radius.pill : radius.card;
  return <View style={{ height, width, borderRadius, backgroundColor: colors.border }} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock height={avatarSizes.md} width={avatarSizes.md} isRound />
          <Column gap="sm" flex>
            <SkeletonBlock width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
            <SkeletonBlock width="35%" />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

/** A hero card above rows. */
export function SkeletonDetail(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={sizes.skeletonHero} />
      <SkeletonRows rowCount={4} />
    </Column>
  );
}

/** Labelled inputs. */
export function SkeletonForm(): ReactNode {
  return (
    <Column gap="lg">
      {Array.from({ length: 4 }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={sizes.control} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.row, paddingHorizontal: spacing.md },
});
