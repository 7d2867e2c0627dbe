import fc from 'fast-check';
import { pickBackupText } from '../../../test/backupFiles';
import { buildHistory } from '../../../test/buildHistory';
import { buildImportedWeek } from '../../../test/buildImportedWeek';
import { createFakeServices } from '../../../test/fakeServices';
import { isBackupText, parseBackup, serializeBackup } from '../../storage/backup';
import { createAppStore } from '../createAppStore';
import { pickBackup } from './backupThunks';

const backupText = serializeBackup(buildHistory(1), {}, new Date('2027-01-11T09:00:00Z'));
const replyText = JSON.stringify(buildImportedWeek());

function pickText(text: string) {
  const services = createFakeServices();
  return pickBackupText({ services, store: createAppStore(services) }, text);
}

function editBackup(edit) {
  const backup = JSON.parse(backupText);
  edit(backup);
  return JSON.stringify(backup);
}

test('a reformatted backup with a BOM and CRLF reads the same', async () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}`;
  expect(await pickText(text)).toEqual({ ok: true, backup: JSON.parse(backupText) });
});

test.each([
  ['an empty file', '', 'empty'],
  ['a file of white space', '\uFEFF \r\n', 'empty'],
  ['plain text', 'Milk, eggs, bread', 'foreign'],
  ['another app’s JSON', '{"formatVersion":1,"data":{}}', 'foreign'],
  ['another app’s JSON, cut short', '{"contacts":[{"name":"Sam"', 'foreign'],
  ['the JSON value null', 'null', 'foreign'],
  ['half a backup', backupText.slice(0, backupText.length / 2), 'truncated'],
  ['a newer backup', '{"format":"helpings-backup","formatVersion":2}', 'newerVersion'],
  ['an assistant’s reply', replyText, 'reply'],
  ['a reply with prose', `Here you go!\n\`\`\`json\n${replyText}\n\`\`\``, 'reply'],
  ['half a reply', replyText.slice(0, replyText.length / 2), 'reply'],
])('%s is refused with its cause', async (_, text, code) => {
  expect(await pickText(text)).toEqual({ ok: false, error: { code } });
});

test.each([
  ['data.profile', backup => (backup.data.profile = null)],
  ['data.weighIns.2027.0.weightKg', backup => (backup.data.weighIns[2027][0].weightKg = -65)],
  ['data.route', backup => (backup.data.route.phases = [])],
  ['data.weekPlans.0', backup => (backup.data.weekPlans[0].meals[0].recipeId = 'constructor')],
  ['data.meals', backup => backup.data.meals.push(backup.data.meals[0])],
])('an invalid %s is named', async (path, edit) => {
  expect(await pickText(editBackup(edit))).toEqual({ ok: false, error: { code: 'invalid', path } });
});

test('no truncation of a backup is accepted', () => {
  fc.assert(
    fc.property(fc.nat(backupText.length - 1), length => {
      expect(parseBackup(backupText.slice(0, length)).ok).toBe(false);
    }),
  );
});

test.each([
  ['a cancelled pick', async () => ({ status: 'cancelled' }), null],
  [
    'a large file',
    async () => ({ status: 'tooLarge' }),
    { ok: false, error: { code: 'tooLarge' } },
  ],
  ['a failed read', () => Promise.reject(), { ok: false, error: { code: 'unreadable' } }],
])('%s has its own result', async (_, pickTextFile, expected) => {
  const store = createAppStore({ ...createFakeServices(), filePicker: { pickTextFile } });
  expect(await store.dispatch(pickBackup())).toEqual(expected);
});

test('isBackupText distinguishes a backup from a reply', () => {
  expect([backupText, replyText].map(isBackupText)).toEqual([true, false]);
});
