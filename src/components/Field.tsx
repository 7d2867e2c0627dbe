import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="small" color="errorText">
      {message}
    </AppText>
  ) : null;
}

/** The label, box and message that every form control shares. */
export function Field(props: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const { label, isLabelHidden, hint, error, containerStyle, isFocused, children } = props;
  const styles = useStyles();
  return (
    <Column gap={SPACING.tiny} style={containerStyle}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="smallLabel" color="secondaryText">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {children}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="small" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.insideCard,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.errorText },
}));
