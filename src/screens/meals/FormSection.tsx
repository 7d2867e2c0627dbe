import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { SPACING } from '../../constants/layout';

interface FormSectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps) {
  return (
    <Column gap={SPACING.small} style={styles.section}>
      <Column>
        <SectionHeader title={title} />
        {!!description && (
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.small },
});
