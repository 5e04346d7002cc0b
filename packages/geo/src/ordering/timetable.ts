import type { OrderCost, OrderLimits } from './limits.ts';

/** An order of some of the stops, with the time at which each is served. Stop 0 stays first. */
export class Timetable {
  stops: number[] = [];
  private readonly size: number;
  private readonly metres: Float64Array;
  private readonly seconds: Float64Array;
  private readonly opens: Float64Array;
  private readonly closes: Float64Array;
  private readonly fixedAtEnd: number;
  /** By place in the order. */
  private readonly servedAt: Float64Array;

  constructor(metres: number[][], { seconds, windows, keepLast }: OrderLimits) {
    this.size = metres.length;
    this.metres = Float64Array.from(metres.flat());
    this.seconds = Float64Array.from(seconds.flat());
    this.opens = Float64Array.from(metres, (_, stop) => windows[stop]?.[0] ?? 0);
    this.closes = Float64Array.from(metres, (_, stop) => windows[stop]?.[1] ?? Infinity);
    this.fixedAtEnd = keepLast ? 1 : 0;
    this.servedAt = new Float64Array(this.size);
  }

  follow(stops: number[]): this {
    this.stops = stops;
    this.retimeFrom(1);
    return this;
  }

  cost(): OrderCost {
    const cost = { lateSeconds: 0, metres: 0 };
    for (let place = 1; place < this.stops.length; place++) {
      const stop = this.stopAt(place);
      cost.lateSeconds += this.lateness(stop, this.servedAt[place] ?? 0);
      cost.metres += this.way(this.stopAt(place - 1), stop);
    }
    return cost;
  }

  /** Puts a stop where it adds the least lateness, and then the fewest metres. */
  insert(stop: number): void {
    const { length } = this.stops;
    let bestPlace = 1;
    let leastLateness = Infinity;
    let leastMetres = Infinity;
    for (let place = length - this.fixedAtEnd; place > 0; place--) {
      const before = this.stopAt(place - 1);
      let metres = this.way(before, stop);
      if (place < length) {
        metres += this.way(stop, this.stopAt(place)) - this.way(before, this.stopAt(place));
      }
      const isShorter = metres < leastMetres;
      if (leastLateness === 0 && !isShorter) continue;
      const lateness = this.addedLateness(stop, place, leastLateness);
      if (lateness > leastLateness || (lateness === leastLateness && !isShorter)) continue;
      bestPlace = place;
      leastLateness = lateness;
      leastMetres = metres;
    }
    for (let place = length; place > bestPlace; place--) this.stops[place] = this.stopAt(place - 1);
    this.stops[bestPlace] = stop;
    this.retimeFrom(bestPlace);
  }

  /** Follows the delay down the route until a wait absorbs it, or it has cost over `tooMuch`. */
  private addedLateness(stop: number, place: number, tooMuch: number): number {
    let time = this.serve(this.stopAt(place - 1), this.servedAt[place - 1] ?? 0, stop);
    let added = this.lateness(stop, time);
    for (let last = stop, i = place; i < this.stops.length && added <= tooMuch; i++) {
      const next = this.stopAt(i);
      const planned = this.servedAt[i] ?? 0;
      time = this.serve(last, time, next);
      if (time <= planned) break;
      added += this.lateness(next, time) - this.lateness(next, planned);
      last = next;
    }
    return added;
  }

  private retimeFrom(first: number): void {
    for (let place = first; place < this.stops.length; place++) {
      const left = this.servedAt[place - 1] ?? 0;
      this.servedAt[place] = this.serve(this.stopAt(place - 1), left, this.stopAt(place));
    }
  }

  private serve(from: number, time: number, to: number): number {
    const reached = time + (this.seconds[from * this.size + to] ?? 0);
    const opens = this.opens[to] ?? 0;
    return reached < opens ? opens : reached;
  }

  private lateness(stop: number, time: number): number {
    const late = time - (this.closes[stop] ?? 0);
    return late > 0 ? late : 0;
  }

  private way(from: number, to: number): number {
    return this.metres[from * this.size + to] ?? 0;
  }

  private stopAt(place: number): number {
    return this.stops[place] ?? 0;
  }
}
