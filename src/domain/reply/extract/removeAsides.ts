import { FIX_REQUEST_CLOSING, FIX_REQUEST_OPENING } from '../fixRequestText';

const REASONING_TAG = /<(\/?)(?:think|thinking|thought|reasoning|scratchpad|analysis)>/gi;

function keepLineBreaks(text: string): string {
  return text.replace(/[^\n]+/g, '');
}

/** A fix request quotes the reply, and the quotation must not be read as part of it. */
export function removeFixRequests(text: string): string {
  const [firstSection = '', ...sections] = text.split(FIX_REQUEST_OPENING);
  const remainders = sections.map(section => {
    const closingIndex = section.indexOf(FIX_REQUEST_CLOSING);
    const endIndex = closingIndex < 0 ? 0 : closingIndex + FIX_REQUEST_CLOSING.length;
    return keepLineBreaks(section.slice(0, endIndex)) + section.slice(endIndex);
  });
  return firstSection + remainders.join('');
}

/** Blanks reasoning blocks, whose drafts are not the answer. Returns null if one is never closed. */
export function removeReasoning(text: string): string | null {
  if (!text.includes('<')) {
    return text;
  }
  let result = '';
  let sectionIndex = 0;
  let isInBlock = false;
  for (const tag of text.matchAll(REASONING_TAG)) {
    const isClosingTag = tag[1] === '/';
    const section = text.slice(sectionIndex, tag.index);
    // Some interfaces omit the opening tag, so a closing tag alone also ends a block.
    result += isInBlock || isClosingTag ? keepLineBreaks(section) : section;
    sectionIndex = tag.index + tag[0].length;
    isInBlock = !isClosingTag;
  }
  return isInBlock ? null : result + text.slice(sectionIndex);
}
