import { type ComponentRef, createContext, type ReactNode, use, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions } from 'react-native';
import { createThemedStyles, gutter, radius, sizes, spacing } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const RevealChipContext = createContext<((event: LayoutChangeEvent) => void) | undefined>(
  undefined,
);

type ChipProps = Action & {
  accessibilityLabel?: string;
  isSelected?: boolean;
  isBusy?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
};

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  isSelected,
  isBusy,
  hasMenu,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const revealChip = use(RevealChipContext);
  const color = isSelected ? 'accent' : 'text';
  const isChoice = isSelected !== undefined && !hasMenu;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      label={accessibilityLabel}
      aria-checked={isChoice ? isSelected : undefined}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      onLayout={isChoice && isSelected ? revealChip : undefined}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isBusy ? <Spinner /> : icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="captionStrong" color={color} isCompact>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size="xs" color={color} />}
    </Pressable>
  );
}

/** A line of chips that scrolls sideways, out to the screen's edges. It opens on the selected choice. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const windowWidth = useWindowDimensions().width;
  const revealChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const overflow = layout.x + layout.width + 2 * gutter - windowWidth;
    if (overflow > 0) {
      scrollRef.current?.scrollTo({ x: Math.min(overflow, layout.x - gutter), animated: false });
    }
  };
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentTint },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter, marginVertical: -spacing.xs },
  // The vertical padding keeps each chip's hit slop inside the scroll view.
  rowContent: { gap: spacing.sm, paddingHorizontal: gutter, paddingVertical: spacing.xs },
}));
