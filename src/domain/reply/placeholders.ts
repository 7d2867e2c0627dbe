const DAY = String.raw`(?:days? ?\d|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b)`;
const EARLIER = String.raw`(?:above|before|earlier|previous|yesterday|${DAY})`;
const ENTRIES = '(?:items|days|meals|steps|ingredients|entries|groceries|list|week)';

/** Wording that always means that something was left out. */
const OMISSION = new RegExp(
  [
    String.raw`\.\.\.|…|^\W{0,6}(?:etc|todo)\b`,
    String.raw`\b(?:omitted|brevity|truncated|abbreviated|abridged|snip\b|not shown|and so on)`,
    String.raw`\b(?:fill in|go(?:es)? here|same pattern|continues\b|(?:repeat|continue) (?:for|with))`,
    String.raw`^\W{0,6}(?:add|insert|include) (?:the |your |any |all )?(?:remaining|rest|other|more \w+ here)`,
    String.raw`^\W{0,6}(?:and |plus |add )?(?:the |\d+ )?(?:remaining|rest of(?: the)?|other|more|additional|further) (?:\w+ )?${ENTRIES}`,
    String.raw`^\W{0,6}(?:and |plus )?\d+ more\b`,
    String.raw`${DAY} ?(?:-|–|to|through) ?(?:\d|${DAY}).{0,30}(?:same|repeat|similar|identical)`,
    String.raw`\b(?:repeat|same for) ${DAY} ?(?:-|–|to|through|for)`,
  ].join('|'),
  'i',
);

/** Wording that means an omission only where no entry follows it. */
const REFERENCE =
  /\b(?:same|repeat|similar|identical|likewise|ditto|unchanged|continue|remaining|as (?:above|before|needed))|\b(?:etc|more|others|rest(?! day))\b/i;
/** As `REFERENCE`, but on an entry's own line it describes that entry, as `add honey` does. */
const LIST_WORDING = /\b(?:add|added|items|list)\b/i;
const CLOSING_REMARK = /^\W*(?:end|(?:sub)?total)\b/i;

const PLACEHOLDER_VALUE = new RegExp(
  String.raw`^[(\[<]?(?:${[
    String.raw`\.\.\.|…`,
    String.raw`(?:(?:the )?same(?: \w+)? as|identical to|copy of) (?:on |for )?${EARLIER}`,
    String.raw`(?:see(?: \w+)? (?:on |for )?${EARLIER}|repeat (?:of )?(?:above|yesterday|${DAY}))\S*(?: \S+){0,2}$`,
    String.raw`(?:as ${EARLIER}|same|repeat|ditto|etc|tbd|todo|and so on|omitted|truncated|unchanged|continue similarly)\W*$`,
    String.raw`(?:and |add )?(?:\d+ )?(?:remaining|rest of(?: the)?|other|more|additional) (?:prep |shopping )?(?:items|days|meals|steps|prep|list)(?: here| omitted| as needed)?\W*$`,
  ].join('|')})`,
  'i',
);
const OMISSION_NOTE = /for brevity|(?:list|items) (?:is |was |are |were )?(?:truncated|omitted)/i;

/** Tests text that stands where an entry should be. */
export function isPlaceholderRemark(remark: string): boolean {
  return (
    OMISSION.test(remark) ||
    REFERENCE.test(remark) ||
    (LIST_WORDING.test(remark) && !CLOSING_REMARK.test(remark))
  );
}

export type CommentPosition = 'annotation' | 'besideLastEntry' | 'afterLastEntry';

export function isPlaceholderComment(comment: string, position: CommentPosition): boolean {
  if (position === 'afterLastEntry') {
    return isPlaceholderRemark(comment);
  }
  return OMISSION.test(comment) || (position === 'besideLastEntry' && REFERENCE.test(comment));
}

/** Tests a string value. The pattern is narrow, since `Add the remaining ingredients` is a step. */
export function isPlaceholderValue(value: string): boolean {
  return PLACEHOLDER_VALUE.test(value) || value.includes('for brevity');
}

/** Tests the value of an extra key, such as `"note": "List truncated for brevity"`. */
export function isOmissionNote(value: unknown): value is string {
  return typeof value === 'string' && OMISSION_NOTE.test(value);
}
