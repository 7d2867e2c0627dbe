import {
  addFence,
  COMPACT_JSON,
  INDENTED_JSON,
  readErrors,
  readNotices,
  readWeek,
  replaceFirst,
  WEEK,
  serializeWeek,
} from '../../../test/replyFixtures';
import { joinReplyParts, mergePastedReply } from './joinReplyParts';

function splitAfter(json, marker) {
  const index = json.indexOf(marker) + marker.length;
  return [json.slice(0, index), json.slice(index)];
}

describe.each([
  ['between two values', '"price":2.6},'],
  ['inside a key', '"shopping":[{"na'],
  ['inside a word', 'Weeknight be'],
  ['after a space in a string', 'Weeknight '],
  ['inside a number', '"price":8.'],
])('a cut %s', (_, marker) => {
  const [first, rest] = splitAfter(COMPACT_JSON, marker);

  test('is joined to a part that continues', () => {
    expect(readWeek(joinReplyParts(first, rest))).toEqual(WEEK);
  });

  test('is joined to a part that overlaps', () => {
    expect(readWeek(joinReplyParts(first, first.slice(first.lastIndexOf('{')) + rest))).toEqual(
      WEEK,
    );
  });

  test('is replaced by a part that starts again', () => {
    expect(readWeek(joinReplyParts(first, INDENTED_JSON))).toEqual(WEEK);
  });

  test('is joined in a copied conversation', () => {
    const reply = `${addFence(first)}\n\ncontinue\n\nHere are the remaining days:\n${addFence(rest)}`;
    expect(readWeek(reply)).toEqual(WEEK);
  });

  test('is joined in a copied conversation without fences', () => {
    expect(readWeek(`${first}\nYou said:\ngo on\nChatGPT said:\n${rest}`)).toEqual(WEEK);
  });

  test('is still cut off if only prose follows', () => {
    const reply = `${first}\n\nSay the word and I’ll send the remaining items.`;
    expect(readErrors(reply)).toMatchObject([{ code: 'truncated' }]);
  });
});

describe('joining', () => {
  const [first, rest] = splitAfter(COMPACT_JSON, '"price":2.6},');

  test('is reported in a notice', () => {
    expect(readNotices(joinReplyParts(first, rest))).toEqual([expect.stringContaining('joined')]);
  });

  test('handles three parts', () => {
    const [second, third] = splitAfter(rest, 'Roast the chi');
    expect(readWeek(joinReplyParts(joinReplyParts(first, second), third))).toEqual(WEEK);
  });

  test('finds an overlap that is indented differently', () => {
    const overlappingRest = INDENTED_JSON.slice(INDENTED_JSON.indexOf('"shopping"'));
    expect(readWeek(joinReplyParts(first, overlappingRest))).toEqual(WEEK);
  });

  test.each([
    ['word', 'Weeknight bee', 'bee'],
    ['key', '"ai', 'ai'],
    ['number', '"grams":10', '10'],
    ['value', '"price":2.6},', '6},'],
  ])('finds a short overlap that starts the last %s again', (_, marker, overlap) => {
    const [head, tail] = splitAfter(COMPACT_JSON, marker);
    expect(readWeek(joinReplyParts(head, overlap + tail))).toEqual(WEEK);
  });

  test('skips prose between two code blocks that is punctuated like JSON', () => {
    const reply = `${addFence(first)}\n[Continue generating]\n"Part 2",\n${addFence(rest)}`;
    expect(readWeek(reply)).toEqual(WEEK);
  });

  test('continues a long step whose rest reads as prose', () => {
    const json = serializeWeek({
      prep: [{ text: `Cook and ${'stir and wait '.repeat(30)}.`, minutes: 5 }],
    });
    expect(readWeek(joinReplyParts(...splitAfter(json, 'Cook and ')))).toEqual(JSON.parse(json));
  });

  test('finds a restart of a wrapped week on the next line', () => {
    const json = JSON.stringify({ mealPlan: WEEK });
    expect(readWeek(`${splitAfter(json, '"price":2.6},')[0]}\n${json}`)).toEqual(WEEK);
  });

  test('does not take a repeated day for an overlap', () => {
    const json = serializeWeek({ days: Array(7).fill(WEEK.days[0]) });
    const reply = joinReplyParts(json.slice(0, 5000), json.slice(5000));
    expect(readWeek(reply)).toEqual(JSON.parse(json));
  });

  test('does not take a repeated digit for an overlap', () => {
    const json = replaceFirst(COMPACT_JSON, '"kcal":740', '"kcal":3001');
    expect(readErrors(joinReplyParts(...splitAfter(json, '"kcal":30')))).toMatchObject([
      { message: 'kcal must be at most 3,000' },
    ]);
  });

  test('ends a comment at the cut before the next part', () => {
    expect(readWeek(joinReplyParts(`${first} // produce`, rest))).toEqual(WEEK);
  });

  test('ignores comments that announce the continuation', () => {
    const reply = joinReplyParts(
      `${first}\n// ... continued below`,
      addFence(`// ... continuing\n${rest}`),
    );
    expect(readWeek(reply)).toEqual(WEEK);
  });

  test('merges two complete objects that share the week', () => {
    const firstJson = JSON.stringify({ weekStart: WEEK.weekStart, days: WEEK.days.slice(0, 4) });
    const restJson = serializeWeek({ weekStart: undefined, days: WEEK.days.slice(4) });
    expect(readWeek(joinReplyParts(firstJson, restJson))).toEqual(WEEK);
  });

  test('merges shopping and prep sent as an object of their own', () => {
    const { shopping, prep, ...meals } = WEEK;
    expect(
      readWeek(joinReplyParts(JSON.stringify(meals), JSON.stringify({ shopping, prep }))),
    ).toEqual(WEEK);
  });

  test('ends reasoning that was cut off', () => {
    expect(readWeek(joinReplyParts(`<think>${first}`, COMPACT_JSON))).toEqual(WEEK);
  });

  test('refuses a part that leaves a gap', () => {
    const reply = joinReplyParts(
      `${first}{"name":"Broc`,
      rest.slice(rest.indexOf('{"name":"Chick')),
    );
    expect(readErrors(reply)).toMatchObject([
      { code: 'truncated', message: 'the parts must join up without a gap' },
    ]);
  });

  test('reports a second cut at its line in the paste', () => {
    expect(readErrors(joinReplyParts(first, rest.slice(0, 200)))).toMatchObject([
      { code: 'truncated', line: 4 },
    ]);
  });

  test('reports a placeholder in the second part', () => {
    const reply = joinReplyParts(first, replaceFirst(rest, '],"prep"', ',...],"prep"'));
    expect(readErrors(reply)).toMatchObject([{ code: 'placeholder' }]);
  });
});

describe('pasted text', () => {
  const [first, rest] = splitAfter(COMPACT_JSON, '"price":2.6},');
  const options = { currency: 'USD', weekStart: WEEK.weekStart };

  test('is joined to the reply that it completes', () => {
    expect(readWeek(mergePastedReply(first, rest, options))).toEqual(WEEK);
  });

  test.each([
    ['a cut-off reply, if it is a whole week', first, COMPACT_JSON],
    ['a cut-off reply, if it does not complete it', first, 'Sorry.'],
    ['a complete reply', COMPACT_JSON, 'Sorry.'],
  ])('replaces %s', (_, current, pasted) => {
    expect(mergePastedReply(current, pasted, options)).toBe(pasted);
  });
});
