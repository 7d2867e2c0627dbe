import type { ReactNode } from 'react';
import { SPACING } from '../../constants/layout';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { AppText } from '../AppText';
import { SummaryCard } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

/** Below this card width, the status moves under the bar. */
const ONE_LINE_WIDTH = 340;

interface ProgressSummaryProps {
  figure: string;
  /** Follows `figure` in smaller type. */
  suffix: string;
  status: string;
  progress: { label: string; value: number; maximum: number };
  children?: ReactNode;
}

/** The dark card of Today, Shopping and Prep: a figure, its status and a progress bar. */
export function ProgressSummary(props: ProgressSummaryProps) {
  const { figure, suffix, status, progress, children } = props;
  // Wrapping by content instead would move the list below whenever a tick lengthens the figure.
  const [width, handleLayout] = useLayoutWidth();
  const isNarrow = width > 0 && width < ONE_LINE_WIDTH;
  const statusText = (
    <AppText variant="smallLabel" color="kcal">
      {status}
    </AppText>
  );
  return (
    <SummaryCard onLayout={handleLayout}>
      <Column gap={SPACING.small}>
        <Row accessible wrap align="baseline" justify="space-between" gap={SPACING.tiny}>
          <Row wrap align="baseline" gap={SPACING.tiny}>
            <AppText variant="figure" color="summaryText">
              {figure}
            </AppText>
            <AppText variant="small" color="summarySecondaryText">
              {suffix}
            </AppText>
          </Row>
          {!isNarrow && statusText}
        </Row>
        <ProgressBar {...progress} />
        {isNarrow && statusText}
      </Column>
      {children}
    </SummaryCard>
  );
}
