import { useState } from 'react';
import { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Column, Row } from '../../components/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { MAXIMUM_FONT_SCALES, TEXT_STYLES } from '../../constants/typography';
import { parseNumberInput, type NumberInputRule } from '../../domain/common/parseNumberInput';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { Ruler } from './Ruler';

interface RulerFieldProps {
  label: string;
  rule: NumberInputRule;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  /** Also called after each change made with the ruler. */
  onBlur: () => void;
}

/** A large number that can be typed, or set with the ruler below it. */
export function RulerField({ label, rule, value, error, onChangeText, onBlur }: RulerFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  // Null once the ruler has set `value`. Passing that value back would interrupt its momentum.
  const [typedText, setTypedText] = useState<string | null>(value);
  const typed = parseNumberInput(typedText ?? '', rule);

  function handleTextChange(text: string) {
    setTypedText(text);
    onChangeText(text);
  }

  function handleRulerChange(rulerValue: number) {
    // While the user types, a scroll event is the ruler following an earlier keystroke.
    if (!isFocused) {
      haptics.play('selection');
      setTypedText(null);
      onChangeText(String(rulerValue));
      onBlur();
    }
  }

  return (
    <Card style={!!error && styles.invalidCard}>
      <Column gap={SPACING.tiny}>
        <AppText aria-hidden variant="smallLabel" color="secondaryText" align="center">
          {label}
        </AppText>
        <Row>
          <Column fill />
          <TextInput
            aria-label={label}
            accessibilityHint={rule.unit}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={6}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.figure}
            selectionColor={colors.brand}
            value={value}
            onChangeText={handleTextChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            style={[styles.input, isFocused && styles.focusedInput]}
          />
          <AppText aria-hidden color="secondaryText" style={styles.unit}>
            {rule.unit}
          </AppText>
        </Row>
      </Column>
      <Ruler
        minimum={rule.minimum}
        maximum={rule.maximum}
        targetValue={typed.ok ? typed.value : null}
        onChange={handleRulerChange}
      />
      <FieldError message={error} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  invalidCard: { borderColor: colors.errorText },
  input: {
    width: 144,
    paddingVertical: SPACING.tiny,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.figure.fontFamily,
    fontSize: TEXT_STYLES.figure.fontSize,
    color: colors.primaryText,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.screenBackground,
  },
  focusedInput: { borderColor: colors.brand },
  unit: { flex: 1 },
}));
