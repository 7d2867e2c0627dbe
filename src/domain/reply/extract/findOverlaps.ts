/** The longest overlap that is looked for, in characters. */
const WINDOW_LENGTH = 30_000;

/** Returns the Knuth-Morris-Pratt prefix function of `text`. */
function calculateBorderLengths(text: string): number[] {
  const borderLengths = [0];
  for (let index = 1, length = 0; index < text.length; index += 1) {
    while (length > 0 && text[index] !== text[length]) {
      length = borderLengths[length - 1] ?? 0;
    }
    length += text[index] === text[length] ? 1 : 0;
    borderLengths.push(length);
  }
  return borderLengths;
}

/** Returns the index in `text` after its first `count` characters other than whitespace. */
function skipVisibleCharacters(text: string, count: number): number {
  let remainingCount = count;
  for (const word of text.matchAll(/\S+/g)) {
    if (word[0].length >= remainingCount) {
      return word.index + remainingCount;
    }
    remainingCount -= word[0].length;
  }
  return text.length;
}

/** Returns the prefixes of `tail` with which `head` ends, ignoring whitespace, longest first. */
export function findOverlaps(head: string, tail: string, maximumCount: number): string[] {
  const compactHead = head.slice(-WINDOW_LENGTH).replace(/\s+/g, '');
  const compactTail = tail.slice(0, WINDOW_LENGTH).replace(/\s+/g, '');
  // Neither side contains a space, so no border crosses this one.
  const borderLengths = calculateBorderLengths(`${compactTail} ${compactHead}`);
  const overlaps: string[] = [];
  let length = borderLengths.at(-1) ?? 0;
  while (length > 0 && overlaps.length < maximumCount) {
    overlaps.push(tail.slice(0, skipVisibleCharacters(tail, length)));
    length = borderLengths[length - 1] ?? 0;
  }
  return overlaps;
}
