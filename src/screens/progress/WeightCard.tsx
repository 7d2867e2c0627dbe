import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { getWeekWindow } from '../../domain/weight/averages';
import { formatWeightValue } from '../../domain/weight/formatWeight';
import { buildWeightSeries, type ChartRange } from '../../domain/weight/weightSeries';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentWeightKg } from '../../store/route/selectors';
import { selectToday } from '../../store/today/todaySlice';
import { selectWeighIns } from '../../store/weighIns/selectors';
import { WeighInSheet } from './WeighInSheet';
import { WeightChart } from './WeightChart';

const RANGE_OPTIONS: readonly { value: ChartRange; label: string }[] = [
  { value: 'month', label: '1 month' },
  { value: 'quarter', label: '3 months' },
  { value: 'year', label: '1 year' },
  { value: 'all', label: 'All' },
];

export function WeightCard() {
  const navigation = useNavigation();
  const weighIns = useAppSelector(selectWeighIns);
  const today = useAppSelector(selectToday);
  const averageKg = useAppSelector(selectCurrentWeightKg);
  const [range, setRange] = useState<ChartRange>('month');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const series = useMemo(() => buildWeightSeries(weighIns, today, range), [weighIns, today, range]);
  const isAverageStale = getWeekWindow(weighIns, today).length === 0;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column accessible>
          <AppText variant="small" color="secondaryText">
            {isAverageStale ? 'Last 7-day average' : '7-day average'}
          </AppText>
          <AppText variant="figure">
            {formatWeightValue(averageKg)}
            <AppText color="secondaryText"> kg</AppText>
          </AppText>
        </Column>
        <Button compact icon="add" label="Weigh in" onPress={() => setIsSheetOpen(true)} />
      </Row>
      <WeightChart series={series} />
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      <Button
        variant="text"
        icon="list"
        label="All weigh-ins"
        style={styles.historyButton}
        onPress={() => navigation.navigate('WeighInHistory')}
      />
      {isSheetOpen && <WeighInSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  historyButton: { marginVertical: -SPACING.small },
});
