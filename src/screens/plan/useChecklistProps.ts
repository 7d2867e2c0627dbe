import { StyleSheet } from 'react-native';
import { useScreenContentStyle } from '../../components/Screen';
import { SPACING } from '../../constants/layout';

/** Returns the props that the virtualized shopping and prep lists share. */
export function useChecklistProps() {
  return {
    initialNumToRender: 10,
    windowSize: 5,
    contentContainerStyle: [useScreenContentStyle(), styles.content],
    ListHeaderComponentStyle: styles.header,
  };
}

const styles = StyleSheet.create({
  // A virtualized list measures its rows, but not a gap between them.
  content: { gap: 0 },
  header: { gap: SPACING.betweenCards },
});
