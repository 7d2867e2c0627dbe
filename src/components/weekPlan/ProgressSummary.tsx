import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { AppText } from '../AppText';
import { SummaryCard } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

/** In a narrower card at the default text size, or with a longer suffix, the figure gets a line of its own. */
const ONE_LINE_WIDTH = 320;
const ONE_LINE_SUFFIX_LENGTH = 12;

interface ProgressSummaryProps {
  figure: string;
  /** Follows `figure` in smaller type. */
  suffix: string;
  /** Replaces `suffix` when the figure has a line of its own. */
  stackedSuffix?: string;
  status: string;
  progress: { label: string; value: number; maximum: number };
  children?: ReactNode;
}

/** The dark card of Today, Shopping and Prep: a figure, its status and a progress bar. */
export function ProgressSummary(props: ProgressSummaryProps) {
  const { figure, suffix, stackedSuffix = suffix, status, progress, children } = props;
  const [width, handleLayout] = useLayoutWidth();
  const fontScale = useWindowDimensions().fontScale;
  const isNarrow = width > 0 && width < ONE_LINE_WIDTH * fontScale;
  // The layout ignores `figure`, so the list below does not move when a tick lengthens it.
  const isStacked = isNarrow || suffix.length > ONE_LINE_SUFFIX_LENGTH;
  return (
    <SummaryCard onLayout={handleLayout}>
      <Column gap={SPACING.small}>
        <Row accessible wrap align="baseline" gap={SPACING.tiny}>
          <AppText variant="figure" color="summaryText" style={isStacked && styles.stackedFigure}>
            {figure}
          </AppText>
          <AppText variant="small" color="summarySecondaryText" style={styles.suffix}>
            {isStacked ? stackedSuffix : suffix}
          </AppText>
          <AppText variant="smallLabel" color="kcal">
            {status}
          </AppText>
        </Row>
        <ProgressBar {...progress} />
      </Column>
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  stackedFigure: { width: '100%' },
  suffix: { flexGrow: 1 },
});
