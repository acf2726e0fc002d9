import {
  omitEmptyParams,
  parseFlag,
  parseId,
  parseOption,
  parseOptionList,
  type LinkParams,
  type ParsedLink,
} from './linkParams';

const FLAG_TEXTS = ['1', 'true', '0', 'false'];
/** Mail and social apps append these to a link. */
export const TRACKING_PARAM_NAME = /^utm_|clid$/;

/** A method treats an invalid value as absent, and records it as ignored. */
export interface LinkReader {
  /** `parseText` returns undefined for an invalid value. */
  readValue<T>(name: string, parseText: (text: string) => T | undefined): T | undefined;
  readOption<T extends string>(name: string, options: readonly T[]): T | undefined;
  readOptionList<T extends string>(name: string, options: readonly T[]): T[];
  readFlag(name: string): boolean;
}

/** Builds a view with `readView`, and lists the parameters that were invalid or never read. */
export function readLink<View>(
  params: LinkParams,
  readView: (reader: LinkReader) => View
): ParsedLink<View> {
  const ignoredTexts = new Map(
    Object.entries(omitEmptyParams(params)).filter(([name]) => !TRACKING_PARAM_NAME.test(name))
  );

  const reader: LinkReader = {
    readValue(name, parseText) {
      const value = params[name] ? parseText(params[name]) : undefined;
      if (value !== undefined) ignoredTexts.delete(name);
      return value;
    },
    readOption: (name, options) => reader.readValue(name, (text) => parseOption(text, options)),
    readOptionList(name, options) {
      const items = (params[name] ?? '').split(',');
      const invalidItems = items.filter((item) => parseId(item) && !parseOption(item, options));
      if (invalidItems.length === 0) ignoredTexts.delete(name);
      else ignoredTexts.set(name, invalidItems.join(','));
      return parseOptionList(params[name], options);
    },
    readFlag: (name) => parseFlag(reader.readOption(name, FLAG_TEXTS)),
  };

  const view = readView(reader);
  return { view, ignoredParams: Array.from(ignoredTexts, ([name, text]) => `${name}=${text}`) };
}
