import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/colors';
import { BUTTON_HEIGHT, SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A small line above the title. */
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. Holds no control of its own in that case. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, overline, subtitle, leading, trailing, onPress } = props;
  const content = (
    <>
      {leading}
      <Column fill>
        {!!overline && (
          <AppText variant="small" color="secondaryText">
            {overline}
          </AppText>
        )}
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.betweenCards,
    paddingVertical: 10,
  },
});
