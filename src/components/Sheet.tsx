import { useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText, BarTextScope } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

const SLIDE_IN_STYLE = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** A row of actions, pinned below the content. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a virtualized list does. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal at a time, so a flow of
 * several steps changes the content of one sheet instead of opening another.
 */
export function Sheet({ title, onClose, footer, isScrollable = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The 1-point tolerance absorbs pixel rounding.
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + 1;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.large }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.tall,
            !isMotionReduced && SLIDE_IN_STYLE,
            { paddingBottom: insets.bottom + SPACING.tiny },
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setContentHeight(height)}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {!!footer && (
            <Row
              gap={10}
              align="stretch"
              style={[styles.footer, isOverflowing && styles.dividedFooter]}
            >
              <BarTextScope>{footer}</BarTextScope>
            </Row>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.summary,
    borderTopRightRadius: RADIUS.summary,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.screenBackground,
  },
  tall: { flexGrow: 1 },
  fill: { flex: 1 },
  header: { padding: SPACING.screenMargin, paddingBottom: SPACING.small },
  content: {
    gap: SPACING.betweenCards,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.betweenCards,
  },
  footer: {
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.betweenCards,
    borderTopWidth: 1,
    borderTopColor: colors.screenBackground,
  },
  dividedFooter: { borderTopColor: colors.cardBorder },
}));
