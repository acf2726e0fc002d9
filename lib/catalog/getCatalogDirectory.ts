import { Directory, Paths } from 'expo-file-system';

/**
 * Returns the URI of the directory that holds the installed catalog. The cache keeps it out of
 * device backups, which Android limits to 25 MB, and a purged copy is reinstalled at launch.
 * Expo Go on Android can also deny expo-file-system access to expo-sqlite's default directory.
 */
export function getCatalogDirectory(): string {
  return new Directory(Paths.cache, 'catalog').uri;
}
