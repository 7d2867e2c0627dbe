import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectIsCutDue,
  selectIsGoalCardVisible,
  selectUnseenTargetsChange,
} from '../../store/route/selectors';
import { CutDueCard } from './CutDueCard';
import { GoalReachedCard } from './GoalReachedCard';
import { TargetsChangeCard } from './TargetsChangeCard';

/** The card of a route decision that awaits the user, if there is one. */
export function RouteDecisionCard() {
  const isCutDue = useAppSelector(selectIsCutDue);
  const isGoalCardVisible = useAppSelector(selectIsGoalCardVisible);
  if (isCutDue) {
    return <CutDueCard />;
  }
  return isGoalCardVisible ? <GoalReachedCard /> : null;
}

export function RouteCards() {
  const change = useAppSelector(selectUnseenTargetsChange);
  return (
    <>
      <RouteDecisionCard />
      {change && <TargetsChangeCard change={change} />}
    </>
  );
}
