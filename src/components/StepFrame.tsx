import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Screen, type ScreenProps } from './Screen';
import { Column, Row } from './Stack';

/** A step's question. `children` is the line below it: text, or a control. */
export function StepTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Column gap={2}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {typeof children === 'string' ? (
        <AppText color="secondaryText">{children}</AppText>
      ) : (
        children
      )}
    </Column>
  );
}

interface StepFrameProps extends Omit<ScreenProps, 'header'> {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  /** Also handles Android's back button. */
  onBack: () => void;
  /** Adds a button that leaves the flow from any step. */
  onClose?: () => void;
}

export function StepFrame({
  stepIndex,
  stepCount,
  onBack,
  onClose,
  ...screenProps
}: StepFrameProps) {
  const styles = useStyles();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  const header = (
    <Row gap={SPACING.betweenCards}>
      <IconButton icon="chevron-back" label="Previous step" onPress={onBack} />
      <Row fill gap={SPACING.tiny}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <AppText variant="caption" color="secondaryText">
        {stepIndex + 1} of {stepCount}
      </AppText>
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    </Row>
  );
  // The key resets the scroll position for each step.
  return <Screen key={stepIndex} header={header} {...screenProps} />;
}

const useStyles = createThemedStyles(colors => ({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.cardBorder },
  reachedSegment: { backgroundColor: colors.brand },
}));
