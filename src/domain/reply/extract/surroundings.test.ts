import { buildImportedWeek } from '../../../../test/buildImportedWeek';
import {
  addFence,
  COMPACT_JSON,
  INDENTED_JSON,
  readErrors,
  readNotices,
  readWeek,
  WEEK,
  serializeWithFirstValue,
  serializeWeek,
} from '../../../../test/replyFixtures';
import { MAXIMUM_REPLY_LENGTH } from '../limits';
import { REPLY_SCHEMA_TEXT } from '../schemaText';

const PROMPT = `Plan one week of meals for me.\nDAILY TARGETS: 2870 kcal\nRULES\n${REPLY_SCHEMA_TEXT}`;
const OTHER_JSON = JSON.stringify(buildImportedWeek({ weekStart: '2027-01-04' }));

describe('text around the week', () => {
  test.each([
    ['nothing', COMPACT_JSON],
    ['prose and a fence', `Here you go:\n${addFence(INDENTED_JSON)}\nEnjoy!`],
    ['an unclosed fence', `\`\`\`\n${COMPACT_JSON}`],
    ['a tilde fence', `~~~\n${COMPACT_JSON}\n~~~`],
    ['an assignment', `const plan = ${COMPACT_JSON};`],
    ['braces in prose', `Each has {name, type} [1]. ${COMPACT_JSON} Edit any {price}.`],
    ['chat interface lines', `ChatGPT said:\njson\nCopy code\n${COMPACT_JSON}\nRegenerate`],
    ['an echoed schema before it', `${addFence(REPLY_SCHEMA_TEXT)}\n${addFence(COMPACT_JSON)}`],
    ['an echoed schema after it', `${addFence(COMPACT_JSON)}\n${addFence(REPLY_SCHEMA_TEXT)}`],
    ['the copied prompt', `You said:\n${PROMPT}\n\n${COMPACT_JSON}`],
    ['a draft in a reasoning block', `<think>${OTHER_JSON}</think>${COMPACT_JSON}`],
    ['reasoning with only a closing tag', `Try {"days":[\n</think>\n${COMPACT_JSON}`],
    ['a reasoning block after it', `${COMPACT_JSON}<thinking>${OTHER_JSON}</thinking>`],
    ['an example object after it', `${COMPACT_JSON}\nTo swap, send {"name": "Toast"}.`],
    ['an abbreviated example after it', `${COMPACT_JSON}\nIt has the form {"days": [...]}.`],
    ['an outline of a day after it', `${COMPACT_JSON}\nEach day is {"meals": [...]}.`],
    ['daily totals after it', `${COMPACT_JSON}\nCheck: {"days":[{"day":1,"kcal":2870}]}`],
    [
      'a JSON Schema after it',
      `${COMPACT_JSON}\n{"properties":{"days":{"type":"array"},"shopping":{}}}`,
    ],
    ['a block quotation', INDENTED_JSON.replace(/^/gm, '> ')],
    ['a JSON string around it', JSON.stringify({ content: addFence(INDENTED_JSON) })],
  ])('%s is ignored without a notice', (_, reply) => {
    expect(readWeek(reply)).toEqual(WEEK);
    expect(readNotices(reply)).toEqual([]);
  });
});

describe('several weeks', () => {
  test('the last complete week is used, with a notice', () => {
    const reply = `${addFence(OTHER_JSON)}\nCorrected:\n${addFence(COMPACT_JSON)}`;
    expect(readWeek(reply)).toEqual(WEEK);
    expect(readNotices(reply)).toEqual([expect.stringContaining('last one')]);
  });

  test('a complete week replaces a corrupt one before it', () => {
    expect(readWeek(`${OTHER_JSON.replace('"lunch",', '')}\n${COMPACT_JSON}`)).toEqual(WEEK);
  });

  test.each([
    ['cut off', COMPACT_JSON.slice(0, 900), 'truncated'],
    ['cut off in its first key', '{"wee', 'truncated'],
    ['cut off after its fence', '```json\n', 'truncated'],
    ['corrupt', COMPACT_JSON.replace('"days":', '"days"'), 'syntax'],
    ['invalid', serializeWeek({ days: WEEK.days.slice(1) }), 'schema'],
  ])('an earlier week does not substitute for a last one that is %s', (_, lastJson, code) => {
    expect(readErrors(`${addFence(OTHER_JSON)}\nBetter:\n${lastJson}`)).toMatchObject([{ code }]);
  });

  test('a later shopping list on its own is left out, with a notice', () => {
    const reply = `${COMPACT_JSON}\nCheaper: {"shopping":[]}`;
    expect(readWeek(reply)).toEqual(WEEK);
    expect(readNotices(reply)).toEqual([expect.stringContaining('left out')]);
  });
});

describe('citation tokens', () => {
  test.each([
    '【4:0†source】',
    ' :contentReference[oaicite:0]{index=0}',
    ' \ue200cite\ue202turn0search1\ue201',
    ' citeturn0search1turn0news2',
    ' [cite: 3, 4]',
    ' [oai_citation:1‡example.com](https://example.com)',
    '[^2]',
  ])('%j is removed from text', token => {
    expect(readWeek(serializeWithFirstValue('text', `"Roast.${token}"`)).prep[0].text).toBe(
      'Roast.',
    );
  });

  test('a token between values is removed', () => {
    expect(readWeek(COMPACT_JSON.replace('"kcal"', '[cite_start]"kcal"'))).toEqual(WEEK);
  });
});

describe('text without a week', () => {
  test.each([
    ['empty text', '', 'no_json'],
    ['prose', 'Do you have any allergies?', 'no_json'],
    ['a table', '| Day | Meal |\n|---|---|\n| Monday | Oats |', 'no_json'],
    ['unrelated JSON', '{"error":"rate limit"}', 'no_json'],
    ['a draft that is only in reasoning', `<think>${COMPACT_JSON}</think>Sorry.`, 'no_json'],
    ['the prompt and a question', `${PROMPT}\n\nDo you have any allergies?`, 'no_json'],
    ['only the last part of a reply', COMPACT_JSON.slice(-700), 'truncated'],
    ['the prompt', PROMPT, 'prompt_pasted'],
    ['the start of the prompt', PROMPT.slice(0, 40), 'prompt_pasted'],
    ['reasoning that never ends', `<think>${COMPACT_JSON}`, 'truncated'],
  ])('%s is refused', (_, reply, code) => {
    expect(readErrors(reply)).toMatchObject([{ code }]);
  });
});

describe('size limits', () => {
  test('a reply of the maximum length is accepted', () => {
    expect(readWeek(COMPACT_JSON.padEnd(MAXIMUM_REPLY_LENGTH))).toEqual(WEEK);
  });

  test.each([
    ['one character too many', COMPACT_JSON.padEnd(MAXIMUM_REPLY_LENGTH + 1)],
    ['51 opening brackets', '['.repeat(51)],
    ['51 levels of valid JSON', `${'{"a":'.repeat(51)}1${'}'.repeat(51)}`],
    ['thousands of entries', serializeWeek({ prep: Array(3001).fill(WEEK.prep[0]) })],
  ])('%s is too large', (_, reply) => {
    expect(readErrors(reply)).toMatchObject([{ code: 'too_large' }]);
  });

  test('50 levels are accepted', () => {
    const extra = JSON.parse(`${'{"a":'.repeat(49)}1${'}'.repeat(49)}`);
    expect(readWeek(serializeWeek({ extra }))).toEqual(WEEK);
  });
});
