import type { LatLng } from '@hantar/core';

/** OpenStreetMap's own precision. */
const UNITS_PER_DEGREE = 1e7;

/**
 * Points by id, in an open-addressed table of typed arrays. An extract has millions of nodes around
 * Singapore, and a `Map` of objects takes several times the memory.
 */
export class PointTable {
  private ids = new Float64Array(1024).fill(NaN);
  private units = new Int32Array(2 * 1024);
  private count = 0;

  get(id: number): LatLng | undefined {
    const slot = this.slotOf(id);
    if (this.ids[slot] !== id) return undefined;
    return {
      lat: (this.units[2 * slot] ?? 0) / UNITS_PER_DEGREE,
      lng: (this.units[2 * slot + 1] ?? 0) / UNITS_PER_DEGREE,
    };
  }

  set(id: number, { lat, lng }: LatLng): void {
    if (++this.count > 0.75 * this.ids.length) this.grow();
    this.put(id, Math.round(lat * UNITS_PER_DEGREE), Math.round(lng * UNITS_PER_DEGREE));
  }

  private put(id: number, lat: number, lng: number): void {
    const slot = this.slotOf(id);
    this.ids[slot] = id;
    this.units[2 * slot] = lat;
    this.units[2 * slot + 1] = lng;
  }

  /** The slot that holds an id, or the empty one that would. */
  private slotOf(id: number): number {
    const { ids } = this;
    const mask = ids.length - 1;
    let slot = Math.imul(id, 0x9e3779b1) >>> Math.clz32(mask);
    while (ids[slot] !== id && !Number.isNaN(ids[slot])) slot = (slot + 1) & mask;
    return slot;
  }

  private grow(): void {
    const { ids, units } = this;
    this.ids = new Float64Array(2 * ids.length).fill(NaN);
    this.units = new Int32Array(2 * units.length);
    ids.forEach((id, slot) => {
      if (!Number.isNaN(id)) this.put(id, units[2 * slot] ?? 0, units[2 * slot + 1] ?? 0);
    });
  }
}
