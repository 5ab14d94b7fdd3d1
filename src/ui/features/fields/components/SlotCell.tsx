import type { ReactNode } from 'react';
import type { Slot } from '@data/queries/venues';
import { formatShortAmount } from '@domain/money';
import { formatSlotTime } from '@domain/slotTimes';
import { Pressable, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { type ColorName, createThemedStyles, radius, sizes } from '@ui/shared/theme';
import { fieldsSizes } from '@ui/shared/theme/features/fields';

const TEXT_COLORS: Record<Slot['status'] | 'selected', { time: ColorName; detail: ColorName }> = {
  free: { time: 'text', detail: 'secondaryText' },
  held: { time: 'warning', detail: 'warning' },
  booked: { time: 'secondaryText', detail: 'secondaryText' },
  selected: { time: 'onPrimary', detail: 'onPrimary' },
};

type SlotCellProps = {
  slot: Slot;
  timezone: string;
  /** The slot is the user's own hold, or is about to be. */
  isSelected: boolean;
  isBookable: boolean;
  onPress(): void;
};

export function SlotCell({
  slot,
  timezone,
  isSelected,
  isBookable,
  onPress,
}: SlotCellProps): ReactNode {
  const styles = useStyles();
  const state = isSelected ? 'selected' : slot.status;
  const isUnavailable = state === 'held' || state === 'booked';
  const time = formatSlotTime(slot.startsAt, timezone);
  const detail = isUnavailable
    ? t(`fields.slots.${state}`)
    : formatShortAmount(slot.price, slot.currency);
  return (
    <Pressable
      role="button"
      label={`${time}, ${isSelected ? t('fields.slots.heldByYou') : detail}`}
      disabled={isUnavailable || !isBookable}
      onPress={onPress}
      style={[styles.cell, styles[state]]}
    >
      <Text
        variant={state === 'booked' ? 'body' : 'bodyBold'}
        color={TEXT_COLORS[state].time}
        align="center"
        numberOfLines={2}
        isTabular
        isCompact
        style={state === 'booked' && styles.strikethrough}
      >
        {time}
      </Text>
      <Text variant="caption" color={TEXT_COLORS[state].detail} isCompact adjustsFontSizeToFit>
        {detail}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flexGrow: 1,
    minHeight: fieldsSizes.slotCellHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: sizes.border,
  },
  free: { borderColor: colors.primary, backgroundColor: colors.surface },
  held: { borderColor: colors.warning, borderStyle: 'dashed', backgroundColor: colors.warningTint },
  booked: { borderColor: colors.raised, backgroundColor: colors.raised },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  strikethrough: { textDecorationLine: 'line-through' },
}));
