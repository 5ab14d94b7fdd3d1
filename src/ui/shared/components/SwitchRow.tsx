import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { spacing, useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      controls={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.heroText}
          trackColor={{ false: colors.inputOutline, true: colors.primary }}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginLeft: spacing.sm },
});
