import { UnreadableValue } from '../normalize/context';
import { isContainer } from '../records';

export type DraftPath = readonly PropertyKey[];

/** Returns `days[1].meals[3].kcal`. */
export function formatPath(path: DraftPath): string {
  return path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
}

/** Follows `path` through `draft`, stopping early at an unreadable value. */
export function resolvePath(draft: unknown, path: DraftPath): { path: DraftPath; value: unknown } {
  let value = draft;
  let length = 0;
  for (const key of path) {
    if (value instanceof UnreadableValue) {
      break;
    }
    value = isContainer(value) ? Reflect.get(value, key) : undefined;
    length += 1;
  }
  return { path: path.slice(0, length), value };
}
