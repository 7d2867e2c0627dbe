interface Replacement {
  /** A substring of every match. A native search for it is much faster than running `pattern`. */
  marker: string;
  pattern: RegExp;
  replacement: string;
}

function replaceIfPresent(text: string, { marker, pattern, replacement }: Replacement): string {
  return text.includes(marker) ? text.replace(pattern, replacement) : text;
}

const UNUSUAL_CHARACTER =
  /[\r\u00a0\u00ad\u180e\u2000-\u200f\u2028-\u202f\u205f-\u2069\ufeff\ufffc]/;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
/** Joiners are part of emoji and of several scripts, but never follow ASCII or a quotation mark. */
const STRAY_JOINERS = /(^|[\s!-~“”‘’])[\u200c\u200d]+/g;

function normalizeCharacters(text: string): string {
  if (!UNUSUAL_CHARACTER.test(text)) {
    return text;
  }
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(STRAY_JOINERS, '$1')
    .replace(/[\u00a0\u2000-\u200a\u2028\u2029\u202f\u205f]/g, ' ');
}

/** Decodes a reply that was saved as a JSON string, in which every quotation mark is escaped. */
function decodeEscapedReply(text: string): string {
  const isEscaped = text.includes('\\"meals\\":') && !text.includes('"meals":');
  return isEscaped ? text.replace(/\\(["\\n])/g, (_, code) => (code === 'n' ? '\n' : code)) : text;
}

const MARKUP: Replacement[] = [
  { marker: '\n>', pattern: /^(?:> ?){1,4}/gm, replacement: '' },
  { marker: '&quot;:', pattern: /&quot;/g, replacement: '"' },
  { marker: '&#', pattern: /&#(?:39|x27);/g, replacement: "'" },
  { marker: '&', pattern: /&(?:nbsp|#x20);/g, replacement: ' ' },
  { marker: '&amp;', pattern: /&amp;/g, replacement: '&' },
  // Full-width punctuation is replaced only between tokens, since it is ordinary in Japanese text.
  { marker: '"：', pattern: /("\w+")：/g, replacement: '$1:' },
  { marker: '，', pattern: /，(?=\s{0,40}(?:"\w+":|\{\s{0,40}"))/g, replacement: ',' },
  // Markdown that escapes brackets also doubles the backslash of a JSON escape.
  { marker: '\\[', pattern: /\\(\\["nu])/g, replacement: '$1' },
  { marker: '\\', pattern: /(\\\\)|\\([[\]{}()<>_*#~|.!+&$\n-])/g, replacement: '$1$2' },
  { marker: '](http', pattern: /\[(https?:[^\s[\]]+)\]\(\1\)/g, replacement: '$1' },
  // A comment beside a fence that announces a continuation omits nothing.
  { marker: '//', pattern: /\/\/.{0,40}continu[^\n"]{0,60}(?=\n```)/gi, replacement: '' },
  { marker: '//', pattern: /(```\w{1,10}\n) *\/\/.{0,40}continu.*/gi, replacement: '$1' },
];

const CITATIONS: Replacement[] = [
  { marker: '【', pattern: / ?【[^【】†\n]{0,40}†[^【】\n]{0,200}】/g, replacement: '' },
  {
    marker: 'oaicite',
    pattern: / ?:{0,2}contentReference\[oaicite:\d+\](?:\{index=\d+\})?/g,
    replacement: '',
  },
  { marker: '[oai_', pattern: / ?\[oai_citation:[^[\]\n]*\]\([^()[\n]*\)/g, replacement: '' },
  { marker: '\ue200', pattern: / ?\ue200[^\ue200\ue201\n]*\ue201/g, replacement: '' },
  { marker: 'citeturn', pattern: / ?(?:file)?cite(?:turn\d+[a-z]+\d+)+/g, replacement: '' },
  { marker: '[cite_', pattern: /\[cite_(?:start|end)\]/g, replacement: '' },
  { marker: '[cit', pattern: / ?\[cit(?:e|ation):[\d ,–-]+\]/g, replacement: '' },
  { marker: '[web:', pattern: / ?\[web:\d+\]/g, replacement: '' },
  { marker: '[^', pattern: / ?\[\^\d+\^?\]/g, replacement: '' },
  { marker: '[span_', pattern: /\[span_\d+\]\((?:start|end)_span\)/g, replacement: '' },
];

/** Removes what chat interfaces add to a reply. Lines keep their numbers unless it was escaped. */
export function cleanReplyText(text: string): { text: string; hadCitations: boolean } {
  const plainText = MARKUP.reduce(replaceIfPresent, normalizeCharacters(decodeEscapedReply(text)));
  const uncitedText = CITATIONS.reduce(replaceIfPresent, plainText);
  return { text: uncitedText, hadCitations: uncitedText.length < plainText.length };
}
