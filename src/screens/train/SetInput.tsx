import { useState } from 'react';
import { TextInput } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { SET_TABLE_FONT_SCALE } from './setTableLayout';
import type { useSetInput } from './useSetInput';

interface SetInputProps {
  /** The accessibility label. */
  label: string;
  inputMode: 'decimal' | 'numeric';
  isDone: boolean;
  field: ReturnType<typeof useSetInput>;
}

export function SetInput({ label, inputMode, isDone, field }: SetInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      inputMode={inputMode}
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={SET_TABLE_FONT_SCALE}
      value={field.text}
      placeholder={field.placeholder}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.brand}
      onChangeText={field.changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        field.endEditing();
      }}
      style={[
        styles.input,
        isDone && styles.done,
        isFocused && styles.focused,
        !!field.error && styles.invalid,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    width: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.screenBackground,
    color: colors.primaryText,
    fontFamily: TEXT_STYLES.label.fontFamily,
    fontSize: TEXT_STYLES.button.fontSize,
    textAlign: 'center',
  },
  done: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.errorText, backgroundColor: colors.errorTint },
}));
