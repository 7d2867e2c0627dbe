import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({ title, leading, trailing }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      {leading}
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28 },
  title: { flex: 1 },
});
