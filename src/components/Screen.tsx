import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BUTTON_HEIGHT, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { BarTextScope } from './AppText';

const FOOTER_HEIGHT = BUTTON_HEIGHT + 2 * SPACING.betweenCards;
/** Keeps a field's error or suggestions above the keyboard too. */
const CARET_CLEARANCE = 80;

/** The padding and gap of a screen's content, for a screen whose child is its own list. */
export function useScreenContentStyle() {
  const insets = useSafeAreaInsets();
  return [useStyles().content, { paddingBottom: insets.bottom + SPACING.large + SPACING.small }];
}

function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.betweenCards }]}>
        <BarTextScope>{children}</BarTextScope>
      </View>
    </KeyboardStickyView>
  );
}

export interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** A row of actions, pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a virtualized list does. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {!!header && (
        <View style={styles.header}>
          <BarTextScope>{header}</BarTextScope>
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={(footer ? FOOTER_HEIGHT : 0) + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[contentStyle, !!footer && styles.contentAboveFooter]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  fill: { flex: 1 },
  header: {
    gap: SPACING.betweenCards,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.betweenCards,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.small,
  },
  contentAboveFooter: { paddingBottom: SPACING.screenMargin },
  footer: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.betweenCards,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
}));
