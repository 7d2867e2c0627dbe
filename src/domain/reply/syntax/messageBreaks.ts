/** Enough of a line to classify it. The bound keeps every line test constant in time. */
const LINE_SAMPLE_LENGTH = 200;

const FENCE = /^\s*(?:```|~~~)/;
const CHAT_LINE = new RegExp(
  String.raw`^[*# ]{0,6}(?:` +
    String.raw`(?:you|user|me|human|assistant|ai|chatgpt|claude|gemini|copilot|grok)(?: said)?\**:.*|` +
    String.raw`(?:please )?(?:continue|go on|keep going|carry on)(?: please| generating)?[.!* ]*|` +
    String.raw`(?:sure\W+)?(?:here(?: is|['’]s) the (?:rest|remain)|continuing\b).*|json|copy code)$`,
  'i',
);
/** A sentence that ends in a colon is prose, even if it quotes the JSON. */
const INTRODUCTION = /^[A-Z][a-z'’]*[,!.]? \w.{0,160}: ?$/;
const JSON_LINE_PATTERNS = [
  /["”'’]\s?:/, // The end of a key
  /^\s*[a-z]\w*: ?[^\s/]|\w: ?["“'‘[{]/, // An unquoted key
  /^\s*(?:[{},:"“'‘]|\[(?!\w))/, // Punctuation first
  /(?:[,"”'’[{]|^[\d. ]+)\s*$/, // Punctuation last, or the end of a number
  /^[^[{]*[\]}]/, // A closing bracket without an opening one
];

/** Applied to whole lines, because the rest of a long string can exceed `LINE_SAMPLE_LENGTH`. */
const STRING_END = /["”]:|["”],?$/;

export function sampleLine(text: string, index: number): string {
  return text.slice(index, index + LINE_SAMPLE_LENGTH).split('\n', 1)[0] ?? '';
}

export function isFence(line: string): boolean {
  return FENCE.test(line);
}

/** Tests for a line that only occurs between two messages, such as `continue` or `You said:`. */
export function isChatLine(line: string): boolean {
  return CHAT_LINE.test(line);
}

/** Returns the index of the first character at or after `index` that is not whitespace. */
export function skipWhitespace(text: string, index: number): number {
  const whitespace = /\s*/y;
  whitespace.lastIndex = index;
  return whitespace.test(text) ? whitespace.lastIndex : text.length;
}

/** Returns the whitespace that ends at `index`. */
export function getPrecedingWhitespace(text: string, index: number): string {
  return text.slice(text.slice(0, index).trimEnd().length, index);
}

export function hasBlankLine(whitespace: string): boolean {
  return whitespace.indexOf('\n') !== whitespace.lastIndexOf('\n');
}

/** Tests whether the text ends, or a fence or chat line comes next, at `index`. */
export function isMessageEnd(text: string, index: number): boolean {
  const line = sampleLine(text, skipWhitespace(text, index));
  return line === '' || isFence(line) || isChatLine(line);
}

/** Returns the index of the first line of JSON at or after `index`, or -1 if only prose follows. */
export function findNextJsonLine(text: string, index: number): number {
  for (const match of text.slice(index).matchAll(/.+/g)) {
    const line = match[0].slice(0, LINE_SAMPLE_LENGTH);
    if (
      (JSON_LINE_PATTERNS.some(pattern => pattern.test(line)) || STRING_END.test(match[0])) &&
      !isFence(line) &&
      !INTRODUCTION.test(line)
    ) {
      return index + match.index;
    }
  }
  return -1;
}
