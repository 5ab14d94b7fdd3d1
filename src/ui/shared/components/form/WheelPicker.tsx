import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  fonts,
  radius,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../theme';
import type { ChoiceProps } from '../options';
import { Field } from './Field';

/** The platform's picker: a wheel on iOS and a menu on Android. */
export function WheelPicker({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<string> & { label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          dropdownIconColor={colors.secondaryText}
          style={[styles.picker, styles.item]}
          itemStyle={styles.item}
        >
          {options.map(option => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  picker: { minHeight: sizes.control, borderWidth: 0, backgroundColor: colors.raised },
  item: { fontFamily: fonts.semiBold, fontSize: textVariants.title.fontSize, color: colors.text },
}));
