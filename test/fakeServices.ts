import type { KeyValueStorage, PickedFile, Services } from '../src/services/types';

export function createFakeStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async written => {
      Object.entries(written).forEach(([key, value]) => entries.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    clear: async () => entries.clear(),
  };
  return { ...storage, entries };
}

/** `localDateTime` has no offset, as in `2027-01-11T09:00`. */
function createFakeClock(localDateTime: string) {
  let now = new Date(localDateTime);
  return {
    getNow: () => now,
    setNow(nextLocalDateTime: string) {
      now = new Date(nextLocalDateTime);
    },
  };
}

function createFakeClipboard() {
  let content = '';
  return {
    getString: async () => content,
    async setString(text: string) {
      content = text;
    },
  };
}

export function createFakeFilePicker(text: string) {
  return {
    pickTextFile: async (maximumBytes: number): Promise<PickedFile> =>
      text.length > maximumBytes ? { status: 'tooLarge' } : { status: 'read', text },
  };
}

function createFakeFileExporter() {
  const files = new Map<string, string>();
  const offeredPaths: string[] = [];
  return {
    files,
    offeredPaths,
    async writeExport(fileName: string, text: string) {
      files.set(fileName, text);
      return fileName;
    },
    async offerExport(path: string): Promise<'saved' | 'cancelled'> {
      offeredPaths.push(path);
      return 'saved';
    },
    deleteExports: async () => files.clear(),
  };
}

/** Records each call in `calls` and the resulting schedules in `schedules`. */
function createFakeNotifier() {
  const notifier = {
    isAllowed: true,
    calls: [] as string[],
    schedules: new Map<string, { time: string; weekdays?: number[] }>(),
    async requestPermission() {
      notifier.calls.push('requestPermission');
      return notifier.isAllowed;
    },
    hasPermission: async () => notifier.isAllowed,
    async schedule(kind: string, time: string, weekdays?: number[]) {
      notifier.calls.push(`schedule ${kind}`);
      notifier.schedules.set(kind, { time, weekdays });
    },
    async cancel(kind: string) {
      notifier.calls.push(`cancel ${kind}`);
      notifier.schedules.delete(kind);
    },
    async openSettings() {
      notifier.calls.push('openSettings');
    },
  };
  return notifier;
}

export function createFakeServices(localDateTime = '2027-01-11T09:00') {
  return {
    clipboard: createFakeClipboard(),
    clock: createFakeClock(localDateTime),
    fileExporter: createFakeFileExporter(),
    filePicker: createFakeFilePicker(''),
    haptics: { play: () => {} },
    notifier: createFakeNotifier(),
    storage: createFakeStorage(),
    DateTimeInput: () => null,
  } satisfies Services;
}
export type FakeServices = ReturnType<typeof createFakeServices>;
