import { TypedFastBitSet } from 'typedfastbitset';

import { countLeading } from './binarySearch';

const CHECKPOINTS = 128;
/** Looking up one match's place costs about as much as passing this many places. */
const PLACES_A_MATCH = 4;

/** Where to take matches from: a place, and whether to go up (1) or down (-1) from it. */
export interface Walk {
  from: number;
  step: 1 | -1;
}

/** An order as it stands between two changes, laid out for queries. */
export class Ranking {
  private readonly placeOfSlot: Int32Array;
  private readonly valueAtPlace: Float64Array;
  private readonly stride: number;
  /** The slots before every `stride`th place, each built on first use. */
  private readonly checkpoints: TypedFastBitSet[];

  constructor(
    private readonly slots: Uint32Array,
    valueOfSlot: readonly number[],
  ) {
    this.placeOfSlot = new Int32Array(slots.length);
    this.valueAtPlace = new Float64Array(slots.length);
    slots.forEach((slot, place) => {
      this.placeOfSlot[slot] = place;
      this.valueAtPlace[place] = valueOfSlot[slot] ?? 0;
    });
    this.stride = Math.ceil(slots.length / CHECKPOINTS) || 1;
    this.checkpoints = [TypedFastBitSet.fromWords(new Uint32Array(Math.ceil(slots.length / 32)))];
  }

  countBelow(value: number): number {
    const { valueAtPlace } = this;
    return countLeading(valueAtPlace.length, place => (valueAtPlace[place] ?? 0) < value);
  }

  /** Removes from `matches` every slot whose value is below `min`. */
  keepFrom(matches: TypedFastBitSet, min: number): void {
    const start = this.countBelow(min);
    const checkpoint = Math.floor(start / this.stride);
    matches.difference(this.checkpoint(checkpoint));
    this.dropPlaces(matches, checkpoint * this.stride, start);
  }

  /** Removes from `matches` every slot whose value is above `max`. Values are whole numbers. */
  keepUpTo(matches: TypedFastBitSet, max: number): void {
    const end = this.countBelow(max + 1);
    const checkpoint = Math.ceil(end / this.stride);
    matches.intersection(this.checkpoint(checkpoint));
    this.dropPlaces(matches, end, Math.min(checkpoint * this.stride, this.slots.length));
  }

  /**
   * The first `count` that a walk meets of `total` matches. Walking is quickest where they are dense.
   * Where they are few, or all lie far off, ranking every one of them is.
   */
  take(matches: TypedFastBitSet, total: number, walk: Walk, count: number): number[] {
    const worthWalking = total * PLACES_A_MATCH;
    const isDense = count * this.slots.length < worthWalking * total;
    const met = isDense ? this.meet(matches, walk, count, worthWalking) : undefined;
    return met ?? this.rank(matches, walk, count);
  }

  /** Gives up after `patience` places. */
  private meet(matches: TypedFastBitSet, { from, step }: Walk, count: number, patience: number) {
    const { slots } = this;
    const ahead = step === 1 ? slots.length - from : from + 1;
    const end = from + step * Math.min(ahead, patience);
    const met: number[] = [];
    for (let place = from; place !== end; place += step) {
      const slot = slots[place] ?? 0;
      if (matches.has(slot) && met.push(slot) === count) return met;
    }
    return ahead <= patience ? met : undefined;
  }

  private rank(matches: TypedFastBitSet, { from, step }: Walk, count: number): number[] {
    const { slots, placeOfSlot } = this;
    const nearest: number[] = [];
    matches.forEach(slot => {
      const distance =
        step === 1 ? (placeOfSlot[slot] ?? 0) - from : from - (placeOfSlot[slot] ?? 0);
      if (distance >= 0) keepLeast(nearest, distance, count);
    });
    return nearest.map(distance => slots[step === 1 ? from + distance : from - distance] ?? 0);
  }

  private dropPlaces(matches: TypedFastBitSet, from: number, to: number): void {
    const { slots } = this;
    for (let place = from; place < to; place++) matches.remove(slots[place] ?? 0);
  }

  private checkpoint(index: number): TypedFastBitSet {
    const built = this.checkpoints[index];
    if (built) return built;
    const before = this.checkpoint(index - 1).clone();
    for (const slot of this.slots.subarray((index - 1) * this.stride, index * this.stride)) {
      before.add(slot);
    }
    return (this.checkpoints[index] = before);
  }
}

/** Puts a number into an ascending list that keeps only its least `count`. */
function keepLeast(least: number[], added: number, count: number): void {
  let at = least.length;
  if (at === count && added > (least[--at] ?? 0)) return;
  for (; at > 0 && (least[at - 1] ?? 0) > added; at--) least[at] = least[at - 1] ?? 0;
  least[at] = added;
}
