import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Screen, useScreenContentStyle } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatWeekRange } from '../../domain/common/formatDate';
import type { PlanSection, TabParamList } from '../../navigation/routes';
import { NoPlan } from './NoPlan';
import { PrepSection } from './PrepSection';
import { ShoppingItemSheet, type ShoppingItemTarget } from './ShoppingItemSheet';
import { ShoppingSection } from './ShoppingSection';
import { usePlanSelection } from './usePlanSelection';
import { WeekSection } from './WeekSection';

const SECTION_OPTIONS: { value: PlanSection; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'shopping', label: 'Shopping' },
  { value: 'prep', label: 'Prep' },
];

export function PlanScreen({ route }: BottomTabScreenProps<TabParamList, 'Plan'>) {
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const { options, plan, section, showPlan, showSection } = usePlanSelection(route.params);
  // Held here because `ShoppingSection` unmounts at midnight if no plan follows.
  const [sheetTarget, setSheetTarget] = useState<ShoppingItemTarget | null>(null);

  const buildButton = (
    <Button
      compact={!!plan}
      icon="sparkles"
      label="Build next week"
      onPress={() => navigation.navigate('Wizard')}
      style={plan && styles.headerButton}
    />
  );
  const header = plan ? (
    <>
      <TabHeader overline={formatWeekRange(plan.weekStart)} title="Plan" trailing={buildButton} />
      <SegmentedControl
        label="Plan section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={showSection}
      />
    </>
  ) : (
    <TabHeader overline="Meals, shopping and prep" title="Plan" />
  );

  const weekChips = options.length > 1 && (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.plan === plan}
          onPress={() => showPlan(option.plan?.id)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {(!plan || section === 'week') && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {weekChips}
          {plan ? (
            <WeekSection plan={plan} onShowPlan={showPlan} />
          ) : (
            <NoPlan>{buildButton}</NoPlan>
          )}
        </ScrollView>
      )}
      {plan && section === 'shopping' && (
        <ShoppingSection plan={plan} header={weekChips} onOpenItemSheet={setSheetTarget} />
      )}
      {plan && section === 'prep' && <PrepSection plan={plan} header={weekChips} />}
      {sheetTarget && <ShoppingItemSheet {...sheetTarget} onClose={() => setSheetTarget(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { maxWidth: '62%' },
});
