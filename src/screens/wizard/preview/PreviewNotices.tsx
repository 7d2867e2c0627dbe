import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/layout';

const COLLAPSED_NOTICE_COUNT = 3;

export function PreviewNotices({ notices }: { notices: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="information-circle" color="brand" />
        <AppText role="heading" variant="label" style={styles.text}>
          Good to know
        </AppText>
      </Row>
      {visibleNotices.map(notice => (
        <AppText key={notice} variant="small" color="secondaryText">
          {notice}
        </AppText>
      ))}
      {visibleNotices.length < notices.length && (
        <Button
          variant="text"
          label={`Show all ${notices.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  text: { flex: 1 },
});
