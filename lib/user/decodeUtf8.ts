/** Returns null unless `bytes` is UTF-8 text. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    // `stream` drops a truncated last character, so a truncated file is reported as a syntax error.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
    // ASCII text in UTF-16 is valid UTF-8, with U+0000 between its characters.
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}
