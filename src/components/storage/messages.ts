import type { Tone } from '../../constants/tones';
import type { ExportResult, PickError } from '../../store/storage/backupThunks';
import type { ReadFailure } from '../../store/storage/storageSlice';

interface Message {
  title: string;
  message: string;
}

const PICK_MESSAGES: Record<PickError['code'], Message> = {
  empty: { title: 'This file is empty', message: 'Choose another copy of your backup.' },
  foreign: {
    title: 'This isn’t a Helpings backup',
    message: 'Look for a file whose name starts with “helpings-backup”.',
  },
  truncated: {
    title: 'This backup is cut short or damaged',
    message: 'It may not have finished copying. Copy it to this phone again, then choose it.',
  },
  invalid: { title: 'This backup is damaged', message: 'Choose another copy of your backup.' },
  newerVersion: {
    title: 'This backup is from a newer Helpings',
    message: 'Update the app, then restore it.',
  },
  reply: {
    title: 'This is your assistant’s reply',
    message: 'To import it, build a week from Plan and tap “Import file” at the paste step.',
  },
  tooLarge: {
    title: 'This file is too large to be a backup',
    message: 'Look for a file whose name starts with “helpings-backup”.',
  },
  unreadable: {
    title: 'Could not read file',
    message: 'If it’s in the cloud, download it to this phone first.',
  },
};

export function describePickError(error: PickError): Message {
  const { title, message } = PICK_MESSAGES[error.code];
  return error.code === 'invalid'
    ? { title, message: `The value at ${error.path} is missing or not valid. ${message}` }
    : { title, message };
}

export const EXPORT_PROBLEMS: Partial<Record<ExportResult, Message & { tone: Tone }>> = {
  writeFailed: {
    tone: 'error',
    title: 'Could not export',
    message: 'No backup was saved. Free up some space on this phone and try again.',
  },
  offerFailed: {
    tone: 'error',
    title: 'Could not save the backup there',
    message: 'Export again and choose another place.',
  },
  savedWithoutUnreadData: {
    tone: 'warning',
    title: 'Saved without the unopened data',
    message: 'Everything you can see in the app is in the backup.',
  },
};

export function describeReadFailure(failure: ReadFailure, hasRetried: boolean): Message {
  if (failure === 'newerVersion') {
    return {
      title: 'Your data is from a newer Helpings',
      message: 'Update the app to open it. It stays on this phone, even if you start afresh.',
    };
  }
  return {
    title: hasRetried ? 'Still could not read your data' : 'Could not read your data',
    message: 'It stays on this phone, even if you start afresh.',
  };
}
