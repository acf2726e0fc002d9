export const DISCLAIMER_POINTS: readonly string[] = [
  'The data is for information only, and real foods vary.',
  'Pith is not medical advice. Ask a doctor or dietitian about your own diet.',
  'Pith is not affiliated with any government agency.',
];
