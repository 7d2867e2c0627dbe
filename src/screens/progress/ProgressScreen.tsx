import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { RouteDecisionCard } from '../../components/progress/RouteCards';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { describeGoalEstimate } from '../../domain/route/describePhase';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPhases } from '../../store/route/selectors';
import { ProgressFigures } from './ProgressFigures';
import { RouteSection } from './RouteSection';
import { TargetsSection } from './TargetsSection';
import { WeightCard } from './WeightCard';

export function ProgressScreen() {
  const navigation = useNavigation();
  const phases = useAppSelector(selectPhases);
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          overline={describeGoalEstimate(phases)}
          title="Progress"
          trailing={settingsButton}
        />
      }
    >
      <RouteDecisionCard />
      <WeightCard />
      <ProgressFigures />
      <RouteSection />
      <TargetsSection />
    </Screen>
  );
}
