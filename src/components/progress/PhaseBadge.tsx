import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentPhase } from '../../store/route/selectors';
import { selectToday } from '../../store/today/todaySlice';
import { Badge } from '../Badge';
import { PHASE_APPEARANCE } from './phaseAppearance';

export function PhaseBadge() {
  const { type, status, startDate } = useAppSelector(selectCurrentPhase);
  const today = useAppSelector(selectToday);
  const { label, icon } = PHASE_APPEARANCE[type];
  if (status === 'done') {
    return <Badge icon="checkmark" label="Bulk complete" />;
  }
  if (type === 'maintain') {
    return <Badge icon={icon} label={label} />;
  }
  const week = Math.floor(Math.max(0, countDaysBetween(startDate, today)) / DAYS_PER_WEEK) + 1;
  return (
    <Badge
      icon={icon}
      tone={type === 'cut' ? 'warning' : 'brand'}
      label={`${label} · week ${week}`}
    />
  );
}
