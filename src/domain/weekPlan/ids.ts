/** Returns an id of the form `<prefix>-<number>` that is not in `usedIds`. */
export function createUnusedId(prefix: string, usedIds: readonly string[]): string {
  let suffix = usedIds.length;
  while (usedIds.includes(`${prefix}-${suffix}`)) {
    suffix += 1;
  }
  return `${prefix}-${suffix}`;
}
