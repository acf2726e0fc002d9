/** A browser imports the catalog straight from its URL. */
export function deleteExtractedAssets(): void {}
