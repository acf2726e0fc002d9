import { Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo gives expo-file-system. */
export function clearFileSystem(): void {
  for (const directory of [Paths.bundle, Paths.cache, Paths.document]) {
    directory.create({ overwrite: true, intermediates: true });
  }
}
