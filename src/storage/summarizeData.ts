import { sumBy } from '../domain/common/numbers';
import { hasDoneSets } from '../domain/training/sets';
import { countWeighIns } from '../domain/weight/weighIns';
import type { UserData } from '../store/rootReducer';

export interface DataSummary {
  weekPlanCount: number;
  weighInCount: number;
  workoutCount: number;
  mealCount: number;
}

export function summarizeData(data: UserData): DataSummary {
  return {
    weekPlanCount: Object.keys({ ...data.weekPlans.history, ...data.weekPlans.recent }).length,
    weighInCount: countWeighIns(data.weighIns),
    workoutCount: sumBy(
      Object.values(data.trainingHistory),
      logs => logs.filter(hasDoneSets).length,
    ),
    mealCount: Object.keys(data.meals.byId).length,
  };
}
