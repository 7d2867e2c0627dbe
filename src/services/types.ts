import type { ComponentType } from 'react';
import type { LocalDate, Weekday } from '../domain/common/dates';
import type { ReminderKind } from '../domain/reminders/types';

export interface Clipboard {
  setString(text: string): Promise<void>;
  /** Resolves to an empty string when the clipboard holds no text. */
  getString(): Promise<string>;
}

export type PickedFile =
  { status: 'read'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FilePicker {
  /** Checks the size against `maximumBytes` before reading. Rejects if the file cannot be read. */
  pickTextFile(maximumBytes: number): Promise<PickedFile>;
}

export interface FileExporter {
  /** Writes to the app's documents directory and resolves to the file's path. */
  writeExport(fileName: string, text: string): Promise<string>;
  /** Opens the system's save dialog for a path that `writeExport` returned. */
  offerExport(path: string): Promise<'saved' | 'cancelled'>;
  deleteExports(): Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Notifier {
  /** Shows the system's prompt if it has not been answered. Resolves to true if allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the schedule of `kind`. `time` is `HH:mm`. Fires daily unless `weekdays` is given. */
  schedule(kind: ReminderKind, time: string, weekdays?: Weekday[]): Promise<void>;
  cancel(kind: ReminderKind): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'warning'): void;
}

export interface Clock {
  getNow(): Date;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessibility label. */
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

/** Everything that the app needs from the platform. The entry point hands it to `App`. */
export interface Services {
  clipboard: Clipboard;
  clock: Clock;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  haptics: Haptics;
  notifier: Notifier;
  storage: KeyValueStorage;
  /** A compact control that shows `value` and opens the platform's date or time picker. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
