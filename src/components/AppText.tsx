import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../constants/colors';
import {
  BAR_FONT_SCALE_LIMIT,
  MAXIMUM_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '../constants/typography';
import { useColors } from '../hooks/useTheme';

const FontScaleLimitContext = createContext<number | undefined>(undefined);

/** Limits the text size in a pinned header or footer, so that it leaves room for the content. */
export function BarTextScope({ children }: { children: ReactNode }) {
  return <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>;
}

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
  const fontScaleLimit = useContext(FontScaleLimitContext) ?? MAXIMUM_FONT_SCALES[variant];
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimit}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
