/**
 * A match's cost is a sum of these, and the lowest ranks first. None depends on the other documents
 * of an index, so the matches of two indexes can be merged by cost.
 */
export const COSTS = {
  // A query word against a term.
  inflection: 2,
  joinedWords: 3,
  synonym: 5,
  prefix: 32,
  /** For a word that is a name itself: "egg" means egg whites before eggplant. */
  prefixOfLongerName: 60,
  compoundSuffix: 44,
  substring: 62,

  // A query against a document's names.
  otherName: 4,
  inexactOtherName: 12,
  /** A part of an other name, where the title has none of it: "berr" for watercress, "berro". */
  inexactUnrelatedName: 26,
  incompleteName: 24,
  unmatchedNameWord: 6,
  reorderedName: 8,
  /** Only one side has it: "turkey gravy" is not quite "turkey with gravy". */
  unmatchedStopWord: 8,
  /** The name joins words that the query separates: "pineapple in juice". */
  skippedClauseWord: 30,
  wordOutsideName: 24,
  /** The query has neither all words of a name nor only words of it. */
  overlappingName: 40,
  noName: 70,
  /** The query is the title, or an other name of several words, however rare the food. */
  exactTitle: -45,
  exactOtherName: -20,

  // A query word against a form's details, by kind.
  detailKinds: [0, 2, 8, 9, 0],
  unmatchedDetailWord: 2,
  omittedWord: 45,
  omittedImpliedWord: 6,
  /** The form lacks a word of the other name that matched, such as "silken" in "silken tofu". */
  omittedNameWord: 22,

  // The form and its food, whatever the query.
  atypicalForm: 1.5,
  foreignForm: 24,
  formTags: { unusual: 20, branded: 12, restaurant: 8, vague: 4, frozen: 3, canned: 3 },
  commonness: { staple: 0, familiar: 5, ingredient: 5, rare: 18 },
} as const;
