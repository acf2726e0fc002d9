import { getNameKey, MAX_NAME_LENGTH, truncateName } from '@/lib/nutrition/recordName';

const NUMBER_PATTERN = / \(\d+\)$/;
/** Appending a number of up to seven digits never truncates a name below this length. */
const STEM_LENGTH = 30;

export function isNumberedName(name: string): boolean {
  return NUMBER_PATTERN.test(name);
}

/** Returns a key that is equal for a name and for each numbered form of it. */
export function getNameStem(name: string): string {
  return truncateName(name.replace(NUMBER_PATTERN, ''), STEM_LENGTH);
}

/** Hands out unique names: "Lean", then "Lean (2)", "Lean (3)" and so on. */
export class NameAllocator {
  private readonly usedKeys: Set<string>;
  private readonly lastNumbersByName = new Map<string, number>();

  constructor(
    usedNames: readonly string[],
    private readonly maxLength = MAX_NAME_LENGTH
  ) {
    this.usedKeys = new Set(usedNames.map(getNameKey));
  }

  /** Returns false if `name` is in use. */
  reserveName(name: string): boolean {
    const key = getNameKey(name);
    if (this.usedKeys.has(key)) return false;
    this.usedKeys.add(key);
    return true;
  }

  releaseName(name: string): void {
    this.usedKeys.delete(getNameKey(name));
  }

  /** Reserves and returns `name`, or a numbered form of it if it is in use. */
  allocateName(name: string): string {
    const baseName = name.replace(NUMBER_PATTERN, '');
    let candidate = name;
    while (!this.reserveName(candidate)) {
      const number = (this.lastNumbersByName.get(baseName) ?? 1) + 1;
      this.lastNumbersByName.set(baseName, number);
      const suffix = ` (${number})`;
      candidate = truncateName(baseName, this.maxLength - suffix.length) + suffix;
    }
    return candidate;
  }
}
