import { TypedFastBitSet } from 'typedfastbitset';

import { countLeading } from './binarySearch';

const CHECKPOINTS = 128;

/** A place in an order: ties on the value are broken by the car's id. */
export interface Position {
  value: number;
  id: string;
}

/** Slots presorted by one number. It serves both as a sort order and as a range filter. */
export class Ordering<T> {
  private readonly values: number[] = [];
  private slots = new Uint32Array();
  /** The slots before every `stride`th place. Built on first use after a change. */
  private checkpoints: TypedFastBitSet[] = [];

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
    this.checkpoints = [];
  }

  positionOf(slot: number): Position {
    return { value: this.values[slot] ?? 0, id: this.ids[slot] ?? '' };
  }

  /** Removes from `matches` every slot whose value is outside the bounds. */
  keepBetween(matches: TypedFastBitSet, min: number | undefined, max: number | undefined): void {
    const stride = Math.ceil(this.slots.length / CHECKPOINTS) || 1;
    if (min !== undefined) {
      const start = this.countBefore({ value: min, id: '' });
      const checkpoint = Math.floor(start / stride);
      matches.difference(this.checkpoint(checkpoint, stride));
      this.dropPlaces(matches, checkpoint * stride, start);
    }
    if (max !== undefined) {
      const end = this.countBefore({ value: max + 1, id: '' });
      const checkpoint = Math.ceil(end / stride);
      matches.intersection(this.checkpoint(checkpoint, stride));
      this.dropPlaces(matches, end, Math.min(checkpoint * stride, this.slots.length));
    }
  }

  /** Up to `count` of the matches, from just past `after`, going up (1) or down (-1). */
  take(matches: TypedFastBitSet, step: 1 | -1, after: Position | undefined, count: number) {
    const { slots } = this;
    const taken: number[] = [];
    let place = step === 1 ? 0 : slots.length - 1;
    if (after) place = step === 1 ? this.countBefore(after, true) : this.countBefore(after) - 1;
    for (; place >= 0 && place < slots.length && taken.length < count; place += step) {
      const slot = slots[place] ?? 0;
      if (matches.has(slot)) taken.push(slot);
    }
    return taken;
  }

  /** The same as `take`, and quicker for a few matches, since it does not walk the whole order. */
  takeFew(matches: TypedFastBitSet, step: 1 | -1, after: Position | undefined, count: number) {
    return matches
      .array()
      .filter(slot => !after || this.compare(slot, after.value, after.id) * step > 0)
      .sort((a, b) => this.compareSlots(a, b) * step)
      .slice(0, count);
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

  private dropPlaces(matches: TypedFastBitSet, from: number, to: number): void {
    const { slots } = this;
    for (let place = from; place < to; place++) matches.remove(slots[place] ?? 0);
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

  private checkpoint(index: number, stride: number): TypedFastBitSet {
    const built = this.checkpoints[index];
    if (built) return built;
    const before = index === 0 ? new TypedFastBitSet() : this.checkpoint(index - 1, stride).clone();
    const since = Math.max(0, index - 1) * stride;
    for (const slot of this.slots.subarray(since, index * stride)) before.add(slot);
    return (this.checkpoints[index] = before);
  }
}
