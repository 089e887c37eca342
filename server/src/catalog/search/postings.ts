import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';

const CACHED_BYTES = 24 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 500;

/**
 * The slots that bear each label. Most labels (a rare model, one trim) have few cars, so they are
 * kept as lists, and a bitset is made when one is asked for.
 */
export class Postings {
  private readonly slots = new Map<string, number[]>();
  private readonly bitsets = new LRUCache<string, TypedFastBitSet>({
    maxSize: CACHED_BYTES,
    sizeCalculation: bitset => bitset.words.byteLength + ENTRY_OVERHEAD_BYTES,
  });

  has(label: string): boolean {
    return this.slots.has(label);
  }

  relabel(slot: number, before: string[], after: string[]): void {
    const dropped = before.filter(label => !after.includes(label));
    const added = after.filter(label => !before.includes(label));
    for (const label of dropped) {
      const slots = this.slots.get(label) ?? [];
      slots.splice(slots.indexOf(slot), 1);
    }
    for (const label of added) {
      const slots = this.slots.get(label);
      if (slots) slots.push(slot);
      else this.slots.set(label, [slot]);
    }
    if (dropped.length + added.length > 0 && this.bitsets.size > 0) this.bitsets.clear();
  }

  /** The result is shared: clone it before changing it. */
  bearing(label: string): TypedFastBitSet {
    return this.bearingAny(label, () => [label]);
  }

  /** The union of some labels, remembered under `key` until a label changes. */
  bearingAny(key: string, labels: () => string[]): TypedFastBitSet {
    let bitset = this.bitsets.get(key);
    if (!bitset) {
      bitset = new TypedFastBitSet();
      for (const label of labels()) {
        for (const slot of this.slots.get(label) ?? []) bitset.add(slot);
      }
      this.bitsets.set(key, bitset);
    }
    return bitset;
  }
}
