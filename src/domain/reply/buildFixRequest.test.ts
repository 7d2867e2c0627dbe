import {
  addFence,
  COMPACT_JSON,
  readErrors,
  readWeek,
  replaceFirst,
  WEEK,
  serializeWeek,
} from '../../../test/replyFixtures';
import { buildFixRequest } from './buildFixRequest';
import { joinReplyParts } from './joinReplyParts';
import { REPLY_SCHEMA_TEXT } from './schemaText';

const CUT_INDEX = COMPACT_JSON.indexOf('8.49');
const CUT_REPLY = `Here it is:\n${addFence(COMPACT_JSON.slice(0, CUT_INDEX))}\nShall I go on?`;

function buildRequestForReply(reply) {
  return buildFixRequest(readErrors(reply), reply);
}

test('names the path and rule of a schema error', () => {
  expect(buildRequestForReply(serializeWeek({ days: WEEK.days.slice(1) }))).toContain(
    '- days: days must have 7 entries (The reply has only 6 days).',
  );
});

test('states a rule once, however often it is broken', () => {
  const request = buildRequestForReply(COMPACT_JSON.replace(/"kcal":\d+/g, '"kcal":null'));
  expect(request.match(/kcal must be a number/g)).toHaveLength(1);
  expect(request).toContain('and 23 more');
});

test('quotes corrupt text', () => {
  expect(buildRequestForReply(replaceFirst(COMPACT_JSON, '"kcal":740', '"kcal"=740'))).toContain(
    '"kcal"=740',
  );
});

test('gives the schema if the reply had no JSON', () => {
  expect(buildRequestForReply('Eat oats on Monday.')).toContain(REPLY_SCHEMA_TEXT);
});

test('quotes the end of the JSON of a cut-off reply', () => {
  expect(buildRequestForReply(CUT_REPLY)).toContain(
    '"aisle":"Meat & fish","price":\nRepeat that ending',
  );
});

test('asks for the whole week if the parts do not join', () => {
  expect(buildRequestForReply(joinReplyParts(CUT_REPLY, '"prep":[]}'))).toContain(
    'whole week again',
  );
});

test('is skipped in a copied conversation', () => {
  const rest = addFence(COMPACT_JSON.slice(CUT_INDEX));
  expect(readWeek(`${CUT_REPLY}\n${buildRequestForReply(CUT_REPLY)}\n${rest}`)).toEqual(WEEK);
});

test('is recognized if it is pasted back', () => {
  expect(readErrors(buildRequestForReply(CUT_REPLY))).toMatchObject([{ code: 'prompt_pasted' }]);
});
