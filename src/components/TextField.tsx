import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SPACING } from '../constants/layout';
import { TEXT_STYLES } from '../constants/typography';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, containerStyle, leading, trailing, ...inputProps } =
    props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, isLabelHidden, hint, error, containerStyle, isFocused }}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.brand}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multilineInput, inputProps.style]}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {trailing}
    </Field>
  );
}

/** Holds the typed text. Read it with `parseNumberInput`. */
export function NumberField({ unit, ...fieldProps }: TextFieldProps & { unit?: string }) {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      maxLength={12}
      trailing={!!unit && <AppText color="secondaryText">{unit}</AppText>}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  // A line height misaligns single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.betweenCards,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.primaryText,
  },
  multilineInput: { textAlignVertical: 'top' },
}));
