export const COUNTRIES = ['US', 'KR'] as const;

/** An ISO 3166 code. */
export type Country = (typeof COUNTRIES)[number];

/** One national food composition table in the catalog. */
export interface TableDetails {
  /** The prefix of its food ids, and its value in a link's `tables` parameter. It has no hyphen. */
  id: string;
  /** The country whose foods the table describes. */
  country: Country;
  /** Badge text. */
  shortName: string;
  name: string;
  edition: string;
  /** False for an edition that lacks some of the source's nutrients. */
  isFullEdition: boolean;
  credit: string;
  foodCount: number;
  /** The source's own listed nutrients, without derived ones. */
  nutrientCount: number;
}

export interface CatalogDetails {
  /** Changes whenever the catalog's content changes. */
  version: string;
  tables: readonly TableDetails[];
}
