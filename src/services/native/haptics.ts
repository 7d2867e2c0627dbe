import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  play: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
