import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MILLISECONDS = 3000;
const DURATION_WITH_ACTION_MILLISECONDS = 7000;
/** Clears the tab bar with its raised button, and a screen's footer. */
const BOTTOM_OFFSET = 88;

interface Toast {
  message: string;
  /** `top` is for a screen whose footer is taller than `BOTTOM_OFFSET`. */
  position?: 'top' | 'bottom';
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a toast in place of the current one. An open sheet covers it. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider');
  }
  return showToast;
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, position = 'bottom', action } = toast;
  const offset =
    position === 'top'
      ? { top: insets.top + SPACING.small }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View role="status" style={[styles.toast, !action && styles.passive, offset]}>
      <AppText variant="smallLabel" color="summaryText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="label" color="kcal">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? DURATION_WITH_ACTION_MILLISECONDS : DURATION_MILLISECONDS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.betweenCards,
    paddingHorizontal: SPACING.screenMargin,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.summaryTile,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.small },
  action: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
}));
