/** Returns the files of `entryModule` and of all modules that it has loaded, transitively. */
export function listModuleFiles(entryModule: NodeJS.Module): string[] {
  const modules = new Set([entryModule]);
  // A Set's iterator also visits the elements that are added during iteration.
  for (const { children } of modules) {
    for (const child of children) modules.add(child);
  }
  return [...modules].map(({ filename }) => filename).sort();
}
