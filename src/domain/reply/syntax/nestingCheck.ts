const SECTION_KEY = /^(?:days|shopping|meals)$/i;

/**
 * Tracks the depth of the schema's lists. A missing span can include closing brackets, which moves
 * every later list deeper and leaves the document open at its end, just as if it were cut off.
 */
export class NestingCheck {
  /** The index of the first key that is deeper than the same kind of key was before. */
  misplacedKeyIndex: number | undefined;
  private readonly firstDepths: { meals?: number; section?: number } = {};

  addListKey(key: string, depth: number, index: number): void {
    if (SECTION_KEY.test(key)) {
      const kind = key.toLowerCase() === 'meals' ? 'meals' : 'section';
      const firstDepth = (this.firstDepths[kind] ??= depth);
      this.misplacedKeyIndex ??= depth > firstDepth ? index : undefined;
    }
  }
}
