import { defaultDatabaseDirectory } from 'expo-sqlite';

export function getCatalogDirectory(): string {
  return defaultDatabaseDirectory;
}
