import { wordsOf } from '../../reference/words';
import { countLeading } from './binarySearch';

const MAX_PHRASE_WORDS = 4;
const MAX_TERM_LENGTH = 50;

/** Shorter terms, such as `se` and `at`, would be found inside too many words. */
const SPLITS_A_WORD = /^(?:.{3,}|\D\d)$/;

/**
 * The phrases that search knows, each with the labels that it leads to. Phrases are kept without
 * spaces, so `land cruiser`, `landcruiser` and `rav 4` need no special handling.
 */
export class Vocabulary {
  private readonly labels = new Map<string, Set<string>>();
  private sorted: string[] | undefined;

  /** Every run of neighbouring words in the text leads to the label. */
  add(text: string, label: string, longestRun = MAX_PHRASE_WORDS): void {
    const words = wordsOf(text);
    for (let from = 0; from < words.length; from++) {
      let phrase = '';
      for (const word of words.slice(from, from + longestRun)) {
        phrase += word;
        this.labels.set(phrase, (this.labels.get(phrase) ?? new Set<string>()).add(label));
      }
    }
    this.sorted = undefined;
  }

  /**
   * Cuts a query into terms, longest first. A term is a known phrase, or the start of one where a
   * word of the query ends. Null if some part of the query is unknown.
   */
  termsOf(query: string): string[] | null {
    const words = wordsOf(query);
    const letters = words.join('');
    let length = 0;
    const wordEnds = new Set(words.map(word => (length += word.length)));
    const isTerm = (term: string, end: number) =>
      wordEnds.has(end)
        ? this.sortedPhrases()[this.placeOf(term)]?.startsWith(term)
        : this.labels.has(term) && SPLITS_A_WORD.test(term);

    const terms: string[] = [];
    for (let start = 0; start < letters.length;) {
      let end = Math.min(letters.length, start + MAX_TERM_LENGTH);
      while (end > start && !isTerm(letters.slice(start, end), end)) end--;
      if (end === start) return null;
      terms.push(letters.slice(start, end));
      start = end;
    }
    return terms.length > 0 ? terms : null;
  }

  /** A known phrase that ends in a digit is meant exactly: `X5` is no `X50`, nor `3` a `3.5`. */
  labelsOf(term: string): string[] {
    const exact = this.labels.get(term);
    if (exact && /\d$/.test(term)) return [...exact];
    const phrases = this.sortedPhrases().slice(this.placeOf(term), this.placeOf(`${term}\uffff`));
    return [...new Set(phrases.flatMap(phrase => [...(this.labels.get(phrase) ?? [])]))];
  }

  private sortedPhrases(): string[] {
    return (this.sorted ??= [...this.labels.keys()].sort());
  }

  private placeOf(term: string): number {
    const phrases = this.sortedPhrases();
    return countLeading(phrases.length, place => (phrases[place] ?? '') < term);
  }
}
