import { StyleSheet } from 'react-native';
import { ArtworkTile } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { ProfileFormProps } from '../../components/profile/useProfileForm';
import { RouteGraph } from '../../components/progress/RouteGraph';
import { SPACING } from '../../constants/layout';
import { describeGoal } from '../../domain/profile/describeGoal';
import { readGoalInput } from '../../domain/profile/profileForm';
import { getGoalError, WEIGHT_RULE, type GoalInput } from '../../domain/route/limits';
import { planRoute } from '../../domain/route/planRoute';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { RulerField } from './RulerField';

function GoalPreview({ goal }: { goal: GoalInput }) {
  const today = useAppSelector(selectToday);
  const phases = planRoute({ ...goal, startDate: today });
  const { title, detail } = describeGoal(goal, phases);
  return (
    <Card style={styles.preview}>
      <ListRow
        leading={<ArtworkTile name="triangular-flag" size={48} />}
        title={title}
        subtitle={detail}
      />
      <RouteGraph phases={phases} today={today} />
    </Card>
  );
}

export function GoalQuestion({ form }: ProfileFormProps) {
  const goal = readGoalInput(form.values);
  return (
    <>
      <RulerField
        label="Goal weight"
        rule={WEIGHT_RULE}
        {...form.getTextFieldProps('goalWeightKg')}
      />
      {goal && !getGoalError(goal) && <GoalPreview goal={goal} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 0, paddingTop: SPACING.tiny },
});
