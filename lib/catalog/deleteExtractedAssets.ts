import { File, Paths } from 'expo-file-system';

const EXTRACTED_ASSET_PATTERN = /^ExponentAsset-\w+\.db$/;

/**
 * On Android, expo-asset extracts each catalog version to the cache and never deletes it. Call this
 * at launch, before any install: once an `Asset` is downloaded, it expects its file to stay.
 */
export function deleteExtractedAssets(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (entry instanceof File && EXTRACTED_ASSET_PATTERN.test(entry.name)) entry.delete();
    }
  } catch {
    // A leftover file only takes space, and the next launch tries again.
  }
}
