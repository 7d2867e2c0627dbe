import { jsonrepair } from 'jsonrepair';

// jsonrepair closes, merges and drops values when it is given a whole document. It is given one
// string or literal at a time, with known bounds, so all it can change is that token's spelling.

const LITERAL =
  /^(?:true|false|null|True|False|None|undefined|-?\d+\.|-?(?:\d*\.)?\d+(?:e[+-]?\d+)?)$/;

/** `1.050` is valid JSON, but only the field tells whether it means 1.05 or 1050. */
export const THREE_DECIMALS = /\.\d{3}(?!\d)/;

function parseScalar(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch {
    return JSON.parse(jsonrepair(source));
  }
}

/** Decodes the text between a string's delimiters. Returns null if an escape is damaged. */
export function decodeString(content: string): string | null {
  if (!content.includes('\\')) {
    return content;
  }
  const escapedContent = content
    .replace(/\\[^]|"/g, match => (match === '"' ? '\\"' : match))
    .replace(/(\\\\)|\\x([\da-f]{2})/gi, (_, backslash, code) => backslash ?? `\\u00${code}`);
  try {
    return String(parseScalar(`"${escapedContent}"`));
  } catch {
    return null;
  }
}

export function isLiteral(source: string): boolean {
  return LITERAL.test(source);
}

/** Decodes an unquoted value. `840 kcal`, `1,050` and `1/2` stay text for the field to interpret. */
export function decodeBareValue(source: string): unknown {
  return isLiteral(source) && !THREE_DECIMALS.test(source) ? parseScalar(source) : source;
}
