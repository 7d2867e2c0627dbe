import { useMemo } from 'react';
import { MonthlyList } from '../../components/MonthlyList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTargetsHistory } from '../../store/route/selectors';
import { TargetsRow } from './TargetsRow';

export function TargetHistoryScreen() {
  const history = useAppSelector(selectTargetsHistory);
  const newestFirst = useMemo(() => [...history].reverse(), [history]);
  return (
    <Screen isScrollable={false} header={<StackHeader title="Target changes" />}>
      <MonthlyList
        items={newestFirst}
        getDate={targets => targets.effectiveFrom}
        renderRow={(targets, previous) => <TargetsRow targets={targets} previous={previous} />}
      />
    </Screen>
  );
}
