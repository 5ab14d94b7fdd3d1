import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import type { ChoiceProps } from './options';
import { Pressable } from './Pressable';
import { Text } from './Text';

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'secondaryText'}
              align="center"
              isCompact
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  segment: {
    flex: 1,
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.selectedSegment },
}));
