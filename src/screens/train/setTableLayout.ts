import { StyleSheet } from 'react-native';

/** The largest font scale at which the five columns fit on a 320-point screen. */
export const SET_TABLE_FONT_SCALE = 1.3;

export const setTableStyles = StyleSheet.create({
  row: { gap: 6 },
  setNumber: { width: 26 },
  reference: { flex: 6 },
  weight: { flex: 6 },
  reps: { flex: 5 },
  checkbox: { width: 32, alignItems: 'flex-end' },
});
