import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PlanSection = 'week' | 'shopping' | 'prep';

export type TabParamList = {
  Today: undefined;
  Plan: { weekPlanId?: string; section?: PlanSection } | undefined;
  Meals: undefined;
  Train: undefined;
  Progress: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Wizard: undefined;
  MealDetail: { mealId: string };
  PlannedMealDetail: { weekPlanId: string; plannedMealId: string };
  /** Adds a meal when `mealId` is absent. */
  MealForm: { mealId?: string };
  SessionHistory: undefined;
  SessionDetail: { sessionId: string };
  WeighInHistory: undefined;
  TargetHistory: undefined;
  Settings: undefined;
  EditProfile: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
