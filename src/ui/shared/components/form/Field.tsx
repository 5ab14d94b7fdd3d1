import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { useFieldRef } from './FormContent';

export type FieldProps = { label: string; error?: string; hint?: string };

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const fieldRef = useFieldRef({ isInvalid: Boolean(error), isFocused });
  return (
    <Column ref={fieldRef} gap="xs">
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

type PickerFieldProps = FieldProps & {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Keeps a short value on one line, for a field that shares a Row. */
  isCompact?: boolean;
  onPress(): void;
};

/** Looks like an input and opens a picker. */
export function PickerField({
  valueLabel,
  placeholder = t('common.choose'),
  icon = 'chevron-down',
  isCompact,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const styles = useInputStyles();
  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...field}>
      <Pressable
        role="button"
        label={`${field.label}: ${valueLabel ?? placeholder}`}
        onPress={openPicker}
        style={[styles.outline, styles.picker, field.error ? styles.invalid : null]}
      >
        <Text color={valueLabel ? 'text' : 'secondaryText'} isCompact={isCompact} flex>
          {valueLabel ?? placeholder}
        </Text>
        <Icon name={icon} color="secondaryText" />
      </Pressable>
    </Field>
  );
}

export const useInputStyles = createThemedStyles(colors => ({
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  picker: {
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
