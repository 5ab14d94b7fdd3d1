import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../theme';
import type { ChoiceProps } from './options';
import { Pressable } from './Pressable';
import { Text } from './Text';

export function TopTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'bodyBold' : 'bodyStrong'}
              color={isSelected ? 'text' : 'secondaryText'}
              isCompact
              adjustsFontSizeToFit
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
  tabs: {
    flexDirection: 'row',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: sizes.indicator,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
}));
