import {
  addFence,
  COMPACT_JSON,
  INDENTED_JSON,
  readErrors,
  readNotices,
  readWeek,
  replaceFirst,
  WEEK,
  serializeWithFirstValue,
} from '../../../../test/replyFixtures';

function readFirstPrepText(source) {
  return readWeek(serializeWithFirstValue('text', source)).prep[0].text;
}

describe('syntax with one reading', () => {
  test.each([
    ['a byte order mark and CRLF', `\ufeff${INDENTED_JSON.replace(/\n/g, '\r\n')}`],
    ['no-break spaces', INDENTED_JSON.replace(/ /g, '\u00a0')],
    ['zero-width characters', COMPACT_JSON.replace(/[,7]/g, '$&\u200b\u200d')],
    ['curly double quotes', COMPACT_JSON.replace(/"([^"]*)"/g, '“$1”')],
    ['curly single quotes', COMPACT_JSON.replace(/"([^"]*)"/g, '‘$1’')],
    ['single quotes', COMPACT_JSON.replace(/"/g, "'")],
    ['template literals', COMPACT_JSON.replace(/"(Pasta|Boil the pasta.)"/g, '`$1`')],
    ['a string with one curly delimiter', COMPACT_JSON.replace('"lunch"', '"lunch”')],
    ['missing commas between members', COMPACT_JSON.replace(/,("(?:type|kcal)")/g, '$1')],
    ['numbered citations between values', COMPACT_JSON.replace('2.6},', '2.6 [1]}[2][3],')],
    ['a numbered citation after a comma', COMPACT_JSON.replace('"kcal"', '[1]"kcal"')],
    ['full-width punctuation', COMPACT_JSON.replace(/":/g, '"：').replace(/,(?="\w+"：)/g, '，')],
    ['ideographic spaces', COMPACT_JSON.replace(/":/g, '":\u3000')],
    ['HTML entities', COMPACT_JSON.replace(/&/g, '&amp;').replace(/"/g, '&quot;')],
    ['unquoted keys', COMPACT_JSON.replace(/"(\w+)":/g, '$1:')],
    ['unquoted words', INDENTED_JSON.replace(/"(lunch|Whole milk)"/g, '$1')],
    ['trailing commas', INDENTED_JSON.replace(/\n *[\]}]/g, ',$&')],
    ['missing commas between lines', INDENTED_JSON.replace(/,\n/g, '\n')],
    ['missing commas between objects', COMPACT_JSON.replace(/\},\{/g, '}{')],
    ['line comments', INDENTED_JSON.replace(/"meals": \[/g, '$& // it\'s a "big" day {')],
    ['block comments', COMPACT_JSON.replace('"shopping"', '/* this week’s\nprices */"shopping"')],
    ['Python comments', INDENTED_JSON.replace(/"kcal": \d+,/g, '$& # per serving')],
    ['Python literals', COMPACT_JSON.replace('{', '{"a":True,"b":None,"c":[False,undefined],')],
    [
      'Markdown escapes',
      COMPACT_JSON.replace(/[[\]]/g, '\\$&').replace(/proteinG/g, 'protein\\_g'),
    ],
    ['a key repeated with the same value', serializeWithFirstValue('kcal', '740,"kcal":740')],
    ['an extra brace at the end', `${COMPACT_JSON}}`],
  ])('%s is accepted', (_, reply) => {
    expect(readWeek(reply)).toEqual(WEEK);
  });

  test('a repair is reported once', () => {
    expect(readNotices(COMPACT_JSON.replace(/\}\]/g, '},]'))).toHaveLength(1);
  });

  test('valid JSON with three decimals has no notice', () => {
    expect(readNotices(serializeWithFirstValue('qty', '0.125'))).toEqual([]);
  });
});

describe('text in strings', () => {
  const TEXTS = [
    "Don't stir Mum’s jalapeño ragù",
    'Use a 9x13" tin, or a 10"',
    'Cook until "al dente", then “rest”',
    'Bake at 425°F // 220°C /* fan */ # 2',
    'Label box [1] {Mon} and [2',
    'See https://example.com/a_b?c=1&d=2',
    'Add the remaining ingredients...',
    'Repeat for the other wraps',
    'Repeat on Wednesday with the second batch',
    'Repeat before serving',
    'Mark the lid ``` and freeze',
    'As before, stir until “done”',
    '【朝食】おにぎり 👩‍🍳',
    'Write "day": 1 on C:\\lid',
  ];

  test.each(TEXTS)('%j is unchanged in valid JSON', text => {
    expect(readFirstPrepText(JSON.stringify(text))).toBe(text);
  });

  test.each(TEXTS)('%j is unchanged in JSON that needs repair', text => {
    expect(readFirstPrepText(`${JSON.stringify(text)} /* note */`)).toBe(text);
  });

  test.each([
    ['"Cook until "al dente", then drain"', 'Cook until "al dente", then drain'],
    ['"Add "salt", "pepper" and oil"', 'Add "salt", "pepper" and oil'],
    ['"Use a 10" pan"', 'Use a 10" pan'],
    ['"Use a 10" // 25 cm pan"', 'Use a 10" // 25 cm pan'],
    ['“Cook until “done””', 'Cook until “done”'],
    ["'Pack the kids' boxes, don't stack'", "Pack the kids' boxes, don't stack"],
    ['"See [https://example.com](https://example.com)"', 'See https://example.com'],
    ["'Mum\\'s rag\\xf9'", "Mum's ragù"],
    ['"Boil.\n\nContinue stirring."', 'Boil.\n\nContinue stirring.'],
  ])('%j is read as %j', (source, expectedText) => {
    expect(readFirstPrepText(source)).toBe(expectedText);
  });

  test('a key named __proto__ supplies no fields', () => {
    const reply = replaceFirst(COMPACT_JSON, '"kcal":740', '"__proto__":{"kcal":740,}');
    expect(readErrors(reply)).toMatchObject([{ path: 'days[0].meals[0].kcal' }]);
  });
});

describe('corrupt text', () => {
  test.each([
    ['a span missing from a string to a key', /Whole milk.*?"prot/, ''],
    ['a span missing from a number to a key', /0,"proteinG":26,"ca/, ''],
    ['a span missing between two strings', / in the milk for 5 minutes.",/, ''],
    ['a missing span that includes closing brackets', /\],"steps".*?\}\]\},/, ','],
    ['a span that merges two items', /"aisle":"Produce","price":2.6\},\{"name":"Broccoli",/, ''],
    ['a last string without its end', /days 5 to 7.","minutes":15/, ''],
    ['a missing value', '740', ''],
    ['a missing element', '"prep":[', '"prep":[,'],
    ['a number split by a space', '"kcal":740', '"kcal":1, 050'],
    ['two values for one key', '"kcal":740', '"kcal":740,"kcal":470'],
    ['brackets that close the week early', '"minutes":30},', '"minutes":30}]},'],
    ['a damaged escape', 'ragù', 'rag\\u0z'],
  ])('%s is refused', (_, search, replacement) => {
    const reply = addFence(replaceFirst(COMPACT_JSON, search, replacement));
    expect(readErrors(reply)).toMatchObject([{ code: 'syntax' }]);
  });

  test('the error gives the line in the paste and an excerpt', () => {
    const json = replaceFirst(INDENTED_JSON, '"kcal": 740', '"kcal" = 740');
    const reply = `<think>\nHmm\n</think>\r\nHere:\n${addFence(json)}`;
    const expectedLine = reply.split('\n').findIndex(line => line.includes('= 740')) + 1;
    expect(readErrors(reply)).toMatchObject([{ line: expectedLine, excerpt: '"kcal" = 740,' }]);
  });
});
