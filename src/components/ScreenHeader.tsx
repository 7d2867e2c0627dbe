import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SPACING } from '../constants/layout';
import { AppText, BarTextScope } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface TabHeaderProps {
  title: string;
  /** A small line above the title: text, or a control of the same height. */
  overline: ReactNode;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, overline, trailing }: TabHeaderProps) {
  return (
    <BarTextScope>
      <Row>
        <Column fill align="flex-start">
          {typeof overline === 'string' ? (
            <AppText variant="small" color="secondaryText">
              {overline}
            </AppText>
          ) : (
            overline
          )}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </Column>
        {trailing}
      </Row>
    </BarTextScope>
  );
}

/** The back button and title of a pushed screen. */
export function StackHeader({ title, trailing }: Omit<TabHeaderProps, 'overline'>) {
  const navigation = useNavigation();
  return (
    <Row gap={SPACING.betweenCards}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Column fill>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
