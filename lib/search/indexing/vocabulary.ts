import { findLines } from './findLines';
import { listInflections, STOP_WORDS } from '../words';

/** Finds term ids. A term's id is its line in `text`, which is sorted by code unit. */
export class Vocabulary {
  readonly terms: readonly string[];
  readonly stopWordIds: ReadonlySet<number>;
  private readonly text: string;

  constructor(text: string) {
    this.text = text;
    this.terms = text.split('\n');
    this.stopWordIds = new Set(STOP_WORDS.flatMap((word) => this.findTerm(word)));
  }

  /** Finds the singular and the plural of `word`. */
  findWord(word: string): number[] {
    return listInflections(word).flatMap((inflection) => this.findTerm(inflection));
  }

  findByPrefix(prefix: string): number[] {
    const endId = this.findLowerBound(`${prefix}\uffff`);
    const termIds = [];
    for (let id = this.findLowerBound(prefix); id < endId; id += 1) termIds.push(id);
    return termIds;
  }

  /** Finds the terms that contain `substring`, which must not be empty. */
  findBySubstring(substring: string): number[] {
    return findLines(this.text, substring).map((term) => this.findLowerBound(term));
  }

  findTerm(term: string): number[] {
    const termId = this.findLowerBound(term);
    return this.terms[termId] === term ? [termId] : [];
  }

  private findLowerBound(term: string): number {
    let low = 0;
    let high = this.terms.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.terms[middle] < term) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
