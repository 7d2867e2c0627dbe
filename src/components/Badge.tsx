import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/tones';
import { RADIUS, SPACING } from '../constants/layout';
import { FONT_FAMILIES } from '../constants/typography';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps) {
  const colors = useColors();
  const { background, text } = TONE_COLORS[tone];
  return (
    <Row gap={SPACING.tiny} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontFamily: FONT_FAMILIES.semiBold },
});
