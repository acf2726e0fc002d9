import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');

/** The value of FOOD_DATA_DIR. That directory may be read-only, so nothing is downloaded to it. */
export const CUSTOM_DATA_DIRECTORY: string | undefined = process.env.FOOD_DATA_DIR || undefined;

export const DATA_DIRECTORY = CUSTOM_DATA_DIRECTORY ?? path.join(PROJECT_DIRECTORY, 'data');
