import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { getWeekday, type LocalDate } from '../../../domain/common/dates';
import { checkDays, findInconsistentRecipes } from '../../../domain/import/checkWeek';
import { fitPortions } from '../../../domain/import/fitPortions';
import { resolveReplyMeals } from '../../../domain/import/resolveReplyMeals';
import {
  findUncoveredIngredients,
  listExtraIngredients,
} from '../../../domain/import/weekIngredients';
import type { AcceptedReply } from '../../../domain/reply/types';
import { alignDaysToWeekdays, chooseWeekStart } from '../../../domain/wizard/weekStart';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectAllMeals } from '../../../store/meals/selectors';
import { selectCurrentTargets } from '../../../store/route/selectors';
import { selectToday } from '../../../store/today/todaySlice';
import { selectSelectedMeals, selectWizardWeekStart } from '../../../store/wizard/selectors';
import type { WeekImport } from '../../../store/wizard/thunks';

const REORDERED_NOTICE =
  'The reply names its weekdays, so the meals stay on theirs. Check which portions need freezing.';

/** Derives everything that the preview shows from the reply and the user's three choices. */
export function useWeekPreview({ week, hasNamedWeekdays, notices }: AcceptedReply) {
  const today = useAppSelector(selectToday);
  const targets = useAppSelector(selectCurrentTargets);
  const wizardDate = useAppSelector(selectWizardWeekStart);
  const selectedMeals = useAppSelector(selectSelectedMeals);
  const allMeals = useAppSelector(selectAllMeals);
  const [id] = useState(() => nanoid());
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [isFitted, setIsFitted] = useState(false);
  const [isListCompleted, setIsListCompleted] = useState(false);

  const start = chosenDate
    ? { weekStart: chosenDate, notice: undefined }
    : chooseWeekStart(week.weekStart, wizardDate, today);
  const isReordered =
    hasNamedWeekdays && getWeekday(start.weekStart) !== getWeekday(week.weekStart);

  const resolved = useMemo(
    () => resolveReplyMeals(week.days, { selectedMeals, allMeals }, id),
    [week, selectedMeals, allMeals, id],
  );
  const fittedDays = useMemo(() => fitPortions(resolved.days, targets), [resolved, targets]);
  const uncoveredIngredients = useMemo(
    () => findUncoveredIngredients(resolved.days, week.shopping),
    [resolved, week],
  );

  const writtenDays = isFitted ? fittedDays : resolved.days;
  const days = isReordered
    ? alignDaysToWeekdays(writtenDays, week.weekStart, start.weekStart)
    : writtenDays;
  const extraIngredients = isFitted ? listExtraIngredients(resolved.days, fittedDays) : [];
  const weekImport: WeekImport = {
    id,
    weekStart: start.weekStart,
    days,
    newMeals: resolved.newMeals,
    shopping: week.shopping,
    prep: week.prep,
    addedIngredients: [...(isListCompleted ? uncoveredIngredients : []), ...extraIngredients],
  };

  return {
    weekImport,
    targets,
    dayChecks: checkDays(days, targets),
    inconsistentRecipes: findInconsistentRecipes(days),
    notices: [
      ...(start.notice ? [start.notice] : []),
      ...(isReordered ? [REORDERED_NOTICE] : []),
      ...notices.map(notice => notice.message),
      ...resolved.notices,
    ],
    fittedDayCount: fittedDays.filter((portions, index) => portions !== resolved.days[index])
      .length,
    extraIngredients,
    uncoveredIngredients,
    isFitted,
    isListCompleted,
    setChosenDate,
    setIsFitted,
    setIsListCompleted,
  };
}

export type WeekPreview = ReturnType<typeof useWeekPreview>;
