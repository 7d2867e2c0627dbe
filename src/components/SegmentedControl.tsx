import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'brandContrastText' : 'primaryText'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.tiny,
  },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: RADIUS.pill },
  selectedPill: { backgroundColor: colors.brand },
}));
