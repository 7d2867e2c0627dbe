import fc from 'fast-check';
import { buildImportedWeek } from '../../../test/buildImportedWeek';
import {
  addFence,
  COMPACT_JSON,
  INDENTED_JSON,
  parseTestReply,
  readErrors,
  readWeek,
  WEEK,
} from '../../../test/replyFixtures';
import { joinReplyParts } from './joinReplyParts';
import { scanJson } from './syntax/scanJson';

/** Each changes how the week is written and not what it says. They apply in this order. */
const REWRITES = [
  json => json.replace(/"grams": ?(\d+)/g, '"grams": $1 g'),
  json => json.replace(/"price": ?([\d.]+)/g, '"price": "$$$1"'),
  json => json.replace(/"kcal"/g, '"Calories"'),
  json => `{"meal_plan": ${json}}`,
  json => json.replace(/\}(\s*\])/g, '},$1'),
  json => json.replace(/,\n/g, '\n'),
  json => json.replace(/"(name|steps)":/g, '$1:'),
  json => json.replace(/"([^"]*)"/g, '“$1”'),
];

const jsonArbitrary = fc
  .tuple(fc.constantFrom(COMPACT_JSON, INDENTED_JSON), fc.subarray(REWRITES))
  .map(([json, rewrites]) => rewrites.reduce((text, rewrite) => rewrite(text), json));

/** A reply and an index strictly inside it, uniformly distributed. */
const cutArbitrary = jsonArbitrary.chain(json =>
  fc.tuple(fc.constant(json), fc.noBias(fc.integer({ min: 1, max: json.length - 1 }))),
);

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(
    ...'{}[],:"\'“”\\\n#',
    '```',
    '...',
    '//',
    '/*',
    '"days":',
    '<think>',
    'continue',
  ),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

test('any combination of rewrites gives the same week', () => {
  fc.assert(
    fc.property(jsonArbitrary, json => {
      expect(readWeek(`Sure!\n${addFence(json)}`)).toEqual(WEEK);
    }),
  );
});

test('every prefix of a reply is refused as cut off', () => {
  const endingArbitrary = fc.constantFrom('', '\n```', '\n```\n\nEnjoy your week!');
  fc.assert(
    fc.property(cutArbitrary, endingArbitrary, ([json, index], ending) => {
      expect(readErrors(json.slice(0, index) + ending)).toMatchObject([{ code: 'truncated' }]);
    }),
    { numRuns: 300 },
  );
});

test('no prefix that ends in the shopping list or the prep steps is accepted', () => {
  const json = JSON.stringify(buildImportedWeek({ shopping: WEEK.shopping.slice(0, 2) }));
  for (let index = json.indexOf('"shopping"'); index < json.length; index += 1) {
    expect(parseTestReply(json.slice(0, index)).ok).toBe(false);
  }
});

test('a reply split at any index is joined into the same week', () => {
  fc.assert(
    fc.property(cutArbitrary, fc.constantFrom(0, 40, 700), ([json, index], overlapLength) => {
      const rest = json.slice(Math.max(0, index - overlapLength));
      expect(readWeek(joinReplyParts(json.slice(0, index), rest))).toEqual(WEEK);
    }),
  );
});

test('the scanner reads valid JSON as JSON.parse does', () => {
  const valueArbitrary = fc.oneof(
    fc.string(),
    fc.integer(),
    fc.array(fc.oneof(fc.string(), fc.integer(), fc.boolean())),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.stringMatching(/^[a-z ]{1,9}$/), valueArbitrary), record => {
      const json = JSON.stringify(record);
      expect(scanJson(json, 0)).toEqual({ value: record, endIndex: json.length });
    }),
    { numRuns: 500 },
  );
});

test('arbitrary text never throws', () => {
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 40 }), fragments => {
      expect(readErrors(fragments.join('')).length).toBeGreaterThan(0);
    }),
    { numRuns: 1000 },
  );
});

test('a damaged reply never throws', () => {
  fc.assert(
    fc.property(cutArbitrary, fc.nat(300), fragmentArbitrary, ([json, index], length, fragment) => {
      const reply = json.slice(0, index) + fragment + json.slice(index + length);
      expect(() => parseTestReply(reply)).not.toThrow();
    }),
    { numRuns: 200 },
  );
});

test('a value of any shape in any field never throws', () => {
  const keyArbitrary = fc.constantFrom(...new Set(COMPACT_JSON.match(/"\w+":/g)));
  fc.assert(
    fc.property(keyArbitrary, fc.json(), (key, json) => {
      const reply = COMPACT_JSON.replace(key, () => `${key}${json},"replaced":`);
      expect(() => parseTestReply(reply)).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
