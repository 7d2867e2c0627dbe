import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { clipboard } from './clipboard';
import { DateTimeInput } from './DateTimeInput';
import { fileExporter } from './fileExporter';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { notifier } from './notifier';

export const nativeServices: Services = {
  clipboard,
  clock: { getNow: () => new Date() },
  fileExporter,
  filePicker,
  haptics,
  notifier,
  storage: createAsyncStorage('helpings'),
  DateTimeInput,
};
