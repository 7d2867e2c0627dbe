import {
  COMPACT_JSON,
  readErrors,
  readWeek,
  replaceFirst,
  WEEK,
  serializeWithFirstValue,
  serializeWeek,
} from '../../../test/replyFixtures';

describe('placeholders', () => {
  const SHOPPING_END = '],"prep"';

  test.each([
    ',...',
    ', …',
    ',\n// ... add the remaining items\n',
    ',\n// etc.\n',
    ' /* rest omitted for brevity */',
    ',\n# 12 more\n',
    ',\n(other items as needed)\n',
    ',\n\nand so on for the rest\n\n',
    ',"..."',
    ',{"...":"..."}',
    ',{"note":"remaining items as last week"}',
    ',{"name":"More items","qty":0,"unit":"","aisle":"","price":0}',
  ])('%j at the end of a list is refused', placeholder => {
    const reply = replaceFirst(COMPACT_JSON, SHOPPING_END, placeholder + SHOPPING_END);
    expect(readErrors(reply)).toMatchObject([{ code: 'placeholder' }]);
  });

  test.each([
    'Same as Monday',
    { meals: 'repeat day 1' },
    { sameAs: 'Monday' },
    { meals: [], note: 'identical to Tuesday' },
  ])('%j for a day is refused', day => {
    const reply = serializeWeek({ days: [...WEEK.days.slice(0, 6), day] });
    expect(readErrors(reply)).toMatchObject([{ code: 'placeholder', path: 'days[6]' }]);
  });

  test.each([
    ['steps', '["Same as Monday"]'],
    ['steps', '"see above"'],
    ['ingredients', '"as before"'],
    ['ingredients', '[/* same as day 1 */]'],
    ['name', '"Same as yesterday"'],
    ['kcal', '...'],
    ['text', '"(remaining steps omitted for brevity)"'],
    ['text', '"[Add remaining prep steps here]"'],
    ['ingredients', '[{"sameAs":"Monday"}]'],
  ])('%s written as %s is refused', (key, source) => {
    expect(readErrors(serializeWithFirstValue(key, source))).toMatchObject([
      { code: 'placeholder' },
    ]);
  });

  test('a note that the list was shortened is refused', () => {
    const reply = serializeWeek({ note: 'Shopping list truncated for brevity' });
    expect(readErrors(reply)).toMatchObject([{ code: 'placeholder' }]);
  });

  test.each(['\n// end of the list\n', '\n// Total for 15 items: $54.66\n', ' // add basil\n'])(
    'the comment %j after the last item is no placeholder',
    comment => {
      expect(readWeek(replaceFirst(COMPACT_JSON, SHOPPING_END, comment + SHOPPING_END))).toEqual(
        WEEK,
      );
    },
  );

  test.each(['same as Monday', 'rest day', 'makes enough for 3 more days'])(
    'the comment %j before a day that is written out is no placeholder',
    comment => {
      expect(readWeek(COMPACT_JSON.replace(/\{"meals"/g, `/* ${comment} */$&`))).toEqual(WEEK);
    },
  );
});
