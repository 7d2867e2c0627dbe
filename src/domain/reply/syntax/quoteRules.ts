const NEXT_ENTRY = String.raw`["“”„'‘’\x60{[]|[\w$]+ ?(?::|\n|$)|(?:[\d.-]+|true|false|null) ?[,\]]`;
const ENTRY_END = String.raw`[\]}\n#…]|\/[/*]|\/?$|\.\.\.|\x60{3}|\[\d+\][,\]}[\n]`;
const ENTRY_WITHOUT_COMMA = String.raw`[ \t]+(?:["“'‘{]|\w+:)|["“'‘]\w+["”'’]:`;
const AFTER_VALUE = new RegExp(
  String.raw`[ \t]*(?:${ENTRY_END}|,[ \t]*(?:${NEXT_ENTRY}|${ENTRY_END}|[,(</]))|${ENTRY_WITHOUT_COMMA}`,
  'y',
);
const AFTER_KEY = /\s*:|[ \t]*(?:\n|$|```)/y;
/** `"a 10" // 25 cm pan"` looks like a string and a comment, but the line has one more delimiter. */
const INCH_SIGN_BEFORE_SLASHES = /\d" \/\/[^\n"]{0,80}"[,\]}\n]/y;

const WORD_CHARACTER = /[^\s!-/:-@[-`{-~“”‘’]/;
const MEASURE_CHARACTER = /[\d¼½¾]/;

function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** Tests whether what follows the quotation mark at `index` can follow a key or a value. */
export function canEndString(text: string, index: number, isKey: boolean): boolean {
  return (
    matchesAt(isKey ? AFTER_KEY : AFTER_VALUE, text, index + 1) &&
    !matchesAt(INCH_SIGN_BEFORE_SLASHES, text, index - 1)
  );
}

type QuoteRole = 'opening' | 'closing' | 'text' | 'invalid';

/** Classifies an unescaped quotation mark that does not end its string. */
export function getInnerQuoteRole(
  text: string,
  index: number,
  isQuotationOpen: boolean,
): QuoteRole {
  const [previous, next] = [text.charAt(index - 1), text.charAt(index + 1)];
  const isSingle = "'‘’".includes(text.charAt(index));
  if (next === ':') {
    // The end of a key, so the closing delimiter of this string is missing.
    return 'invalid';
  }
  if (isSingle && WORD_CHARACTER.test(previous) && WORD_CHARACTER.test(next)) {
    return 'text';
  }
  if (isQuotationOpen) {
    return 'closing';
  }
  if ((isSingle ? WORD_CHARACTER : MEASURE_CHARACTER).test(previous)) {
    return 'text';
  }
  return /[\s("“'‘—–/-]/.test(previous) && /\S/.test(next) ? 'opening' : 'invalid';
}
