import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_COLORS = {
  primary: { background: 'brand', text: 'brandContrastText' },
  secondary: { background: 'brandTint', text: 'brand' },
  danger: { background: 'errorTint', text: 'errorText' },
  onTint: { background: 'cardBackground', text: 'primaryText' },
  text: { background: 'transparent', text: 'brand' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** 44 high instead of 52, for buttons inside cards and headers. */
  compact?: boolean;
  /** Shares a row's remaining width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  fill,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { disabled } = touchableProps;
  const isText = variant === 'text';
  const background = disabled && !isText ? 'cardBorder' : BUTTON_COLORS[variant].background;
  const textColor = disabled ? 'secondaryText' : BUTTON_COLORS[variant].text;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        (compact || isText) && styles.compact,
        isText && styles.text,
        fill && styles.fill,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={textColor} />}
      <AppText
        variant={compact || isText ? 'label' : 'button'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.insideCard,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADIUS.thumbnail },
  text: { minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.tiny },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
