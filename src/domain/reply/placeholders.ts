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
  /\b(?:same|repeat|similar|identical|likewise|ditto|unchanged|continue|remaining|as (?:above|before|needed))|\b(?:add|added|items|list|etc|more|others|rest(?! day))\b/i;

const PLACEHOLDER_VALUE = new RegExp(
  String.raw`^[(\[<]?(?:\.\.\.|…|` +
    String.raw`(?:(?:the )?same(?: \w+)? as|identical to|see(?: \w+)?|repeat(?: of)?|copy of) (?:on |for )?${EARLIER}|` +
    String.raw`(?:as ${EARLIER}|same|repeat|ditto|etc|tbd|todo|and so on|omitted(?: for brevity)?|unchanged)\W*$|` +
    String.raw`(?:and |add )?(?:\d+ )?(?:remaining|rest of the|other|more|additional) (?:items|days|meals|steps)(?: here| omitted| as needed)?\W*$)`,
  'i',
);

/** Tests a comment or stray text. `isLastInList` is true if a closing bracket follows it. */
export function isPlaceholderRemark(remark: string, isLastInList: boolean): boolean {
  return OMISSION.test(remark) || (isLastInList && REFERENCE.test(remark));
}

/** Tests a string value. The pattern is narrow, since `Add the remaining ingredients` is a step. */
export function isPlaceholderValue(value: string): boolean {
  return PLACEHOLDER_VALUE.test(value);
}
