import { useState, type ReactNode } from 'react';
import { clamp } from '../../domain/common/numbers';
import type { Phase } from '../../domain/route/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { Button } from '../Button';
import { Card } from '../Card';
import { PhaseRow } from './PhaseRow';
import { RouteGraph } from './RouteGraph';

const COLLAPSED_ROW_COUNT = 6;

interface RouteTimelineProps {
  phases: readonly Phase[];
  /** Actions at the foot of the card. */
  children?: ReactNode;
}

/** A card with the route's graph and its phases. A long route collapses around the current phase. */
export function RouteTimeline({ phases, children }: RouteTimelineProps) {
  const today = useAppSelector(selectToday);
  const [isExpanded, setIsExpanded] = useState(false);
  const currentIndex = phases.findIndex(phase => phase.status !== 'done');
  const hiddenCount = Math.max(0, phases.length - COLLAPSED_ROW_COUNT);
  const firstIndex = clamp(currentIndex - 1, 0, hiddenCount);
  const visiblePhases = isExpanded
    ? phases
    : phases.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);
  return (
    <Card>
      <RouteGraph phases={phases} today={today} />
      {visiblePhases.map(phase => (
        <PhaseRow
          key={phase.id}
          phase={phase}
          isCurrent={phase === phases[currentIndex]}
          today={today}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Show fewer phases' : `Show all ${phases.length} phases`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {children}
    </Card>
  );
}
