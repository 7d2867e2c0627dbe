import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '../../domain/common/formatNumber';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { goalCardDismissed } from '../../store/route/routeSlice';
import { selectCurrentPhase } from '../../store/route/selectors';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Row } from '../Stack';

export function GoalReachedCard() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { targetWeightKg } = useAppSelector(selectCurrentPhase);
  return (
    <EmptyState
      images={['trophy', 'party-popper', 'sparkles']}
      tint="breakfastTint"
      title={`You reached ${formatNumber(targetWeightKg, 1)}\u00A0kg!`}
      message="That’s your goal, earned one meal at a time. Hold it here, or aim for a new one."
    >
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          label="Set a new goal"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button fill compact label="Maintain" onPress={() => dispatch(goalCardDismissed())} />
      </Row>
    </EmptyState>
  );
}
