import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import type { BoundFieldProps } from '../../hooks/useFormField';
import { t } from '../../i18n';
import {
  createThemedStyles,
  maxFontScales,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Field, type FieldProps, useInputStyles } from './Field';

type InputProps = TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

/** A themed TextInput without a border. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScales.wrapping}
      {...props}
      style={[styles.input, style]}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps & { trailing?: ReactNode };

export function TextField({
  label,
  error,
  hint,
  trailing,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} isFocused={isFocused}>
      <View
        style={[
          inputStyles.outline,
          isFocused && inputStyles.focused,
          error ? inputStyles.invalid : null,
        ]}
      >
        <Input
          aria-label={label}
          {...input}
          style={[input.multiline && styles.multiline, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

export type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps &
  BoundFieldProps<Values, Output, string>;

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
  autoFocus?: boolean;
};

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.outline, styles.search]}>
      <Icon name="magnify" color="secondaryText" />
      <Input
        {...input}
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={maxFontScales.title}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
          isPlain
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: sizes.multilineInput, verticalAlign: 'top' },
  search: { paddingLeft: spacing.md },
  searchInput: { paddingHorizontal: spacing.sm },
}));
