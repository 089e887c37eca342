import { distinctSorted } from './canonical';
import type { Answer } from './sections';

export interface Sighting<F> {
  finding: F;
  answer: Answer<F>;
}

/** Every sighting of one event, the latest check first. */
type Sightings<F> = [Sighting<F>, ...Sighting<F>[]];

interface MatchRule<F> {
  number?: (finding: F) => string | null | undefined;
  /** What stands in for a number: the date, as a rule. */
  key: (finding: F) => string;
  /** Keeps apart two sightings that share a key. */
  differ?: (a: Sighting<F>, b: Sighting<F>) => boolean;
}

/**
 * Groups findings into events: by number, else by key. Different numbers are different events,
 * and so are two unnumbered entries of one list.
 */
export function matchEvents<F>(answers: Answer<F>[], rule: MatchRule<F>): Sightings<F>[] {
  const events: Sightings<F>[] = [];
  const byNumber = new Map<string, Sightings<F>>();
  const byKey = new Map<string, Set<Sightings<F>>>();

  function place(sighting: Sighting<F>, known: Sightings<F> | undefined): Sightings<F> {
    const event = known ?? [sighting];
    if (known) known.push(sighting);
    else events.push(event);
    const key = rule.key(sighting.finding);
    byKey.set(key, (byKey.get(key) ?? new Set<Sightings<F>>()).add(event));
    return event;
  }

  const unnumbered: Sighting<F>[] = [];
  for (const answer of answers) {
    for (const finding of answer.findings) {
      const number = rule.number?.(finding);
      if (number) byNumber.set(number, place({ finding, answer }, byNumber.get(number)));
      else unnumbered.push({ finding, answer });
    }
  }
  // The oldest first, so that a later record finds the very one that it repeats or lifts.
  for (const sighting of unnumbered.sort((a, b) => a.answer.checkedAt - b.answer.checkedAt)) {
    const fits = (event: Sightings<F>) =>
      event.every(other => other.answer !== sighting.answer && !rule.differ?.(other, sighting));
    const fitting = [...(byKey.get(rule.key(sighting.finding)) ?? [])].filter(fits);
    place(sighting, fitting.find(([first]) => !rule.number?.(first.finding)) ?? fitting[0]);
  }
  return events.map(event => event.sort((a, b) => b.answer.checkedAt - a.answer.checkedAt));
}

export function sourcesOf<F>(event: Sightings<F>): string[] {
  return distinctSorted(event.map(({ answer }) => answer.source));
}

/** The field as the latest check that has it gives it. */
export function latestField<F, K extends keyof F>(
  event: Sightings<F>,
  field: K,
): NonNullable<F[K]> | null {
  return event.find(({ finding }) => finding[field] != null)?.finding[field] ?? null;
}

/** What the latest check says: more than one finding if checks tie. */
export function latestFindings<F>(event: Sightings<F>): F[] {
  const latest = event[0].answer.checkedAt;
  return event.filter(({ answer }) => answer.checkedAt === latest).map(({ finding }) => finding);
}
