import { memo, useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MonthlyList } from '../../components/MonthlyList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { formatDate } from '../../domain/common/formatDate';
import type { WeighIn } from '../../domain/route/types';
import { formatWeight, formatWeightChange } from '../../domain/weight/formatWeight';
import { listNewestFirst } from '../../domain/weight/weighIns';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWeighIns } from '../../store/weighIns/selectors';
import { WeighInSheet } from './WeighInSheet';

interface WeighInRowProps {
  weighIn: WeighIn;
  previous: WeighIn | undefined;
  onPress: (weighIn: WeighIn) => void;
}

const WeighInRow = memo(function WeighInRowContent({
  weighIn,
  previous,
  onPress,
}: WeighInRowProps) {
  const trailing = (
    <Row>
      {previous && (
        <AppText variant="small" color="secondaryText">
          {formatWeightChange(weighIn.weightKg - previous.weightKg)}
        </AppText>
      )}
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Row>
  );
  return (
    <ListRow
      title={formatWeight(weighIn.weightKg)}
      subtitle={formatDate(weighIn.date)}
      trailing={trailing}
      onPress={() => onPress(weighIn)}
    />
  );
});

export function WeighInHistoryScreen() {
  const weighIns = useAppSelector(selectWeighIns);
  const newestFirst = useMemo(() => listNewestFirst(weighIns), [weighIns]);
  const [sheetSubject, setSheetSubject] = useState<WeighIn | 'new' | null>(null);
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Weigh-ins" />}
      footer={<Button fill icon="add" label="Weigh in" onPress={() => setSheetSubject('new')} />}
    >
      <MonthlyList
        items={newestFirst}
        getDate={weighIn => weighIn.date}
        renderRow={(weighIn, previous) => (
          <WeighInRow weighIn={weighIn} previous={previous} onPress={setSheetSubject} />
        )}
        emptyState={
          <EmptyState
            images={['balance-scale']}
            title="No weigh-ins yet"
            message="Add one to start your chart."
          />
        }
      />
      {sheetSubject && (
        <WeighInSheet
          original={sheetSubject === 'new' ? undefined : sheetSubject}
          onClose={() => setSheetSubject(null)}
        />
      )}
    </Screen>
  );
}
