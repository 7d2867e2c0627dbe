import { useLayoutEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import type { PlanSection, TabParamList } from '../../navigation/routes';
import { selectToday } from '../../store/today/todaySlice';
import { selectWeekOptions } from '../../store/weekPlans/selectors';

/**
 * Holds the week and the section that Plan shows. They are state rather than route params, which
 * the tab bar clears, so that a visit to another tab keeps them.
 */
export function usePlanSelection(params: TabParamList['Plan']) {
  const today = useAppSelector(selectToday);
  const options = useAppSelector(selectWeekOptions);
  const [weekPlanId, showPlan] = useState<string>();
  const [section, showSection] = useState<PlanSection>('week');

  useLayoutEffect(() => showPlan(undefined), [today]);

  useLayoutEffect(() => {
    if (params) {
      showPlan(params.weekPlanId);
      showSection(params.section ?? 'week');
    }
  }, [params]);

  const option =
    options.find(({ plan }) => plan && plan.id === weekPlanId) ??
    options.find(({ isDefault }) => isDefault);
  return { options, plan: option?.plan, section, showPlan, showSection };
}
