import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { TONE_COLORS, type Tone } from '../constants/tones';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'checkmark-circle',
  neutral: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message. The action wraps to its own line on a narrow screen. */
export function Banner({ tone, title, message, icon, action }: BannerProps) {
  const colors = useColors();
  const { background, text } = TONE_COLORS[tone];
  return (
    <Row wrap justify="flex-end" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row gap={10} style={styles.content}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
        <Column fill accessible aria-live="polite" role={tone === 'error' ? 'alert' : undefined}>
          <AppText variant="smallLabel" color={tone === 'neutral' ? 'primaryText' : text}>
            {title}
          </AppText>
          {!!message && (
            <AppText variant="small" color={text}>
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {action && <Button compact variant="onTint" label={action.label} onPress={action.onPress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.betweenCards, borderRadius: RADIUS.card },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
