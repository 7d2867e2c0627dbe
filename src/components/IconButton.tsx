import type { ColorName } from '../constants/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  /** Omits the background and the border. */
  plain?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  plain,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !plain && styles.outlined,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
  },
  outlined: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  disabled: { opacity: 0.4 },
}));
