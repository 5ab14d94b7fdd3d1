import type { ReactNode } from 'react';
import { Icon, type Option, Pressable, Row, Text } from '@ui/shared/components';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

type CheckboxChipsProps<Value> = {
  options: readonly Option<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
};

export function CheckboxChips<Value extends string | number>({
  options,
  values,
  onChange,
}: CheckboxChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap>
      {options.map(({ value, label }) => {
        const isChecked = values.includes(value);
        return (
          <Pressable
            key={value}
            role="checkbox"
            label={label}
            aria-checked={isChecked}
            hitSlop={spacing.xs}
            onPress={() =>
              onChange(isChecked ? values.filter(other => other !== value) : [...values, value])
            }
          >
            <Row gap="xs" style={[styles.chip, isChecked && styles.checked]}>
              <Icon
                name={isChecked ? 'check' : 'plus'}
                size="xs"
                color={isChecked ? 'accent' : 'secondaryText'}
              />
              <Text variant="captionStrong" color={isChecked ? 'accent' : 'text'} isCompact>
                {label}
              </Text>
            </Row>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.inputOutline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.accentTint },
}));
