import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readQuerySet } from '@/bench/search/readQuerySet';
import { scoreQueries } from '@/bench/search/scoreQueries';
import { normalizeText } from '@/lib/search/normalizeText';

import {
  describeKoreanTable,
  describeSurveyTable,
  openBuiltCatalog,
} from '../support/builtCatalog';

const DIRECTORY = path.join(__dirname, 'queries');

async function scoreQuerySet(fileName: string) {
  return scoreQueries(await openBuiltCatalog(), readQuerySet(path.join(DIRECTORY, fileName)));
}

it('has no query in two sets', () => {
  const queries = readdirSync(DIRECTORY).flatMap((fileName) => [
    ...new Set(
      readQuerySet(path.join(DIRECTORY, fileName)).map(({ query }) => normalizeText(query))
    ),
  ]);

  expect(queries.filter((query, index) => queries.indexOf(query) !== index)).toEqual([]);
});

it('has the right food first for every reference query', async () => {
  const scores = await scoreQuerySet('reference.tsv');

  expect(scores.filter((score) => !score.isCorrect)).toEqual([]);
});

describeSurveyTable('the tuning set', () => {
  describeKoreanTable('with all tables', () => {
    it('has the right result first for 99% of its queries', async () => {
      const scores = await scoreQuerySet('tuning.tsv');

      expect(
        scores.filter((score) => score.isCorrect).length / scores.length
      ).toBeGreaterThanOrEqual(0.99);
    });

    it('has no false match', async () => {
      const scores = await scoreQuerySet('tuning.tsv');

      expect(scores.filter((score) => score.expectsNoMatch && !score.isCorrect)).toEqual([]);
    });
  });
});
