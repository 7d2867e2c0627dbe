import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../constants/colors';
import { MAXIMUM_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../constants/typography';
import { useColors } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
