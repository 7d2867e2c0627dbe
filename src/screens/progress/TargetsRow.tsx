import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/common/formatDate';
import { formatKcal } from '../../domain/common/formatNumber';
import type { Targets } from '../../domain/route/types';
import { describeTargetsChange } from '../../domain/targets/describeTargetsChange';

interface TargetsRowProps {
  targets: Targets;
  /** Undefined for the first row. */
  previous: Targets | undefined;
}

export const TargetsRow = memo(function TargetsRowContent({ targets, previous }: TargetsRowProps) {
  return (
    <Column accessible gap={2} style={styles.row}>
      <Row wrap justify="space-between">
        <AppText variant="label">{formatKcal(targets.kcal)}</AppText>
        <AppText variant="small" color="secondaryText">
          {formatDate(targets.effectiveFrom)}
        </AppText>
      </Row>
      <AppText variant="small">{describeTargetsChange(targets, previous).join('\n')}</AppText>
      <AppText variant="caption" color="secondaryText">
        {`Protein ${targets.proteinG} g · Carbs ${targets.carbsG} g · Fat ${targets.fatG} g`}
      </AppText>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.betweenCards },
});
