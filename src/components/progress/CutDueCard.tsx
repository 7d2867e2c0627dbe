import { useState } from 'react';
import { SPACING } from '../../constants/layout';
import { formatNearDate } from '../../domain/common/formatDate';
import { formatCount } from '../../domain/common/formatNumber';
import {
  createTimedCut,
  MAXIMUM_CUT_WEEK_COUNT,
  MINIMUM_CUT_WEEK_COUNT,
} from '../../domain/route/planRoute';
import { formatWeight } from '../../domain/weight/formatWeight';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectCurrentWeightKg } from '../../store/route/selectors';
import { skipCut, startCut } from '../../store/route/thunks';
import { selectToday } from '../../store/today/todaySlice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { NoticeCard } from '../NoticeCard';
import { Column, Row } from '../Stack';
import { Stepper } from '../Stepper';

export function CutDueCard() {
  const dispatch = useAppDispatch();
  const { heightCm, goalWeightKg } = useAppSelector(selectProfile);
  const weightKg = useAppSelector(selectCurrentWeightKg);
  const today = useAppSelector(selectToday);
  const [weekCount, setWeekCount] = useState(MINIMUM_CUT_WEEK_COUNT);
  const cut = createTimedCut({ heightCm, goalWeightKg, weightKg, startDate: today }, weekCount);
  return (
    <NoticeCard
      image="sports-medal"
      title="Bulk complete. Time for a cut?"
      message="A short cut trims body fat before the next bulk. Your targets stay as they are until you choose."
    >
      <Column fill gap={SPACING.betweenCards}>
        <Column align="center" gap={SPACING.tiny}>
          <Stepper
            name="weeks"
            value={weekCount}
            step={1}
            minimum={MINIMUM_CUT_WEEK_COUNT}
            maximum={MAXIMUM_CUT_WEEK_COUNT}
            formatValue={value => formatCount(value, 'week')}
            onChange={setWeekCount}
          />
          {!!cut?.estEndDate && (
            <AppText variant="small" color="secondaryText" align="center">
              {`Down to ${formatWeight(cut.targetWeightKg)} by ${formatNearDate(cut.estEndDate, today)}`}
            </AppText>
          )}
        </Column>
        <Row wrap>
          <Button
            fill
            compact
            variant="secondary"
            label="Skip cut"
            onPress={() => dispatch(skipCut())}
          />
          <Button fill compact label="Start cut" onPress={() => dispatch(startCut(weekCount))} />
        </Row>
      </Column>
    </NoticeCard>
  );
}
