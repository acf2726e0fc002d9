import { AMINO_ACID_SCORE } from './aminoAcidScore';
import { NRF_SCORE } from './nrfScore';
import { POWERHOUSE_SCORE } from './powerhouseScore';
import type { PublishedScore } from './publishedScore';

export const PUBLISHED_SCORES: readonly PublishedScore[] = [
  POWERHOUSE_SCORE,
  NRF_SCORE,
  AMINO_ACID_SCORE,
];

export function findPublishedScore(id: string): PublishedScore | undefined {
  return PUBLISHED_SCORES.find((score) => score.id === id);
}
