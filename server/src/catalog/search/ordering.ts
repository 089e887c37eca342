import type { TypedFastBitSet } from 'typedfastbitset';

import { countLeading } from './binarySearch';
import { Ranking, type Walk } from './ranking';

/** A place in an order: ties on the value are broken by the car's id. */
export interface Position {
  value: number;
  id: string;
}

/** Slots presorted by one number. It serves both as a sort order and as a range filter. */
export class Ordering<T> {
  private readonly values: number[] = [];
  private slots = new Uint32Array();
  private ranked: Ranking | undefined;

  /** `ids` is the index's own list of car ids by slot. */
  constructor(
    private readonly ids: readonly string[],
    private readonly measure: (item: T) => number,
  ) {}

  /** Sorts only the slots whose value is new, and merges them in. */
  update(changes: { slot: number; item: T }[]): void {
    const moved = changes.filter(({ slot, item }) => this.values[slot] !== this.measure(item));
    if (moved.length === 0) return;
    const leaving = moved
      .filter(({ slot }) => this.values[slot] !== undefined)
      .map(({ slot }) => this.countBefore(this.positionOf(slot)));
    this.removePlaces(leaving.sort((a, b) => a - b));
    for (const { slot, item } of moved) this.values[slot] = this.measure(item);
    this.insertSlots(moved.map(({ slot }) => slot).sort(this.compareSlots));
    this.ranked = undefined;
  }

  positionOf(slot: number): Position {
    return { value: this.values[slot] ?? 0, id: this.ids[slot] ?? '' };
  }

  /** Built on first use after a change. */
  ranking(): Ranking {
    return (this.ranked ??= new Ranking(this.slots, this.values));
  }

  /** Removes from `matches` every slot whose value is outside the bounds. */
  keepBetween(matches: TypedFastBitSet, min: number | undefined, max: number | undefined): void {
    if (min !== undefined) this.ranking().keepFrom(matches, min);
    if (max !== undefined) this.ranking().keepUpTo(matches, max);
  }

  walkPast(position: Position, step: Walk['step']): Walk {
    const from = step === 1 ? this.countBefore(position, true) : this.countBefore(position) - 1;
    return { from, step };
  }

  /** From the first slot within `bound`, or from the very first. */
  walkFrom(bound: number | undefined, step: Walk['step']): Walk {
    if (bound === undefined) return { from: step === 1 ? 0 : this.slots.length - 1, step };
    const ranking = this.ranking();
    return {
      from: step === 1 ? ranking.countBelow(bound) : ranking.countBelow(bound + 1) - 1,
      step,
    };
  }

  private compare(slot: number, value: number, id: string): number {
    const ownValue = this.values[slot] ?? 0;
    if (ownValue !== value) return ownValue < value ? -1 : 1;
    const ownId = this.ids[slot] ?? '';
    return ownId < id ? -1 : Number(ownId > id);
  }

  private readonly compareSlots = (a: number, b: number): number =>
    this.compare(a, this.values[b] ?? 0, this.ids[b] ?? '');

  private countBefore({ value, id }: Position, inclusive = false): number {
    const { slots } = this;
    const limit = Number(inclusive);
    return countLeading(slots.length, place => this.compare(slots[place] ?? 0, value, id) < limit);
  }

  private removePlaces(places: number[]): void {
    places.forEach((place, removed) => {
      this.slots.copyWithin(place - removed, place + 1, places[removed + 1]);
    });
    this.slots = this.slots.subarray(0, this.slots.length - places.length);
  }

  private insertSlots(sorted: number[]): void {
    const merged = new Uint32Array(this.slots.length + sorted.length);
    let copied = 0;
    sorted.forEach((slot, inserted) => {
      const place = this.countBefore(this.positionOf(slot));
      merged.set(this.slots.subarray(copied, place), copied + inserted);
      merged[place + inserted] = slot;
      copied = place;
    });
    merged.set(this.slots.subarray(copied), copied + sorted.length);
    this.slots = merged;
  }
}
