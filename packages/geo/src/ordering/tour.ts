/** Gains smaller than this are rounding noise, and chasing them could go round in circles. */
const MIN_GAIN = 1e-6;

/** A round trip that can be changed in place. Stop 0 stays in place 0. */
export class Tour {
  readonly size: number;
  /** The stop in each place. One more place holds stop 0 again. */
  private readonly stops: Int32Array;
  private readonly places: Int32Array;
  private readonly between: Float64Array;
  /** For each stop, a row of all the others, nearest first. */
  private readonly nearest: Int32Array;
  /** Stops whose neighbours changed since they were last tried. */
  private readonly unsettled: Uint8Array;

  constructor(metres: number[][]) {
    const all = [...metres.keys()];
    this.size = all.length;
    this.stops = Int32Array.from([...all, 0]);
    this.places = Int32Array.from(all);
    this.between = new Float64Array(this.size * this.size);
    this.nearest = new Int32Array(this.size * (this.size - 1));
    metres.forEach((row, from) => {
      this.between.set(row, from * this.size);
      const others = all.toSpliced(from, 1).sort((a, b) => (row[a] ?? 0) - (row[b] ?? 0));
      this.nearest.set(others, from * others.length);
    });
    this.unsettled = new Uint8Array(this.size).fill(1);
  }

  private length(): number {
    let length = 0;
    for (let place = 1; place <= this.size; place++) length += this.hop(place - 1, place);
    return length;
  }

  saveTo(order: Int32Array): void {
    for (let place = 0; place < this.size; place++) order[place] = this.stopAt(place);
  }

  restore(order: Int32Array): void {
    for (let place = 0; place < this.size; place++) this.put(order[place] ?? 0, place);
  }

  /** Drives the places after `before`, up to `last`, the other way round. */
  reverse(before: number, last: number): void {
    for (let low = before + 1, high = last; low < high; low++, high--) {
      const stop = this.stopAt(low);
      this.put(this.stopAt(high), low);
      this.put(stop, high);
    }
    this.unsettle(before);
    this.unsettle(last);
  }

  /** Cuts after three places, given in any order, and swaps the two runs between the cuts. */
  swapRuns(a: number, b: number, c: number): void {
    const first = Math.min(a, b, c);
    const last = Math.max(a, b, c);
    const middle = a + b + c - first - last;
    this.reverse(first, middle);
    this.reverse(middle, last);
    this.reverse(first, last);
  }

  /**
   * Makes shortening moves until none is left, or `maxPasses` are used, and gives the new length.
   * Finding that none is left is most of the work, so it also stops at a length in `deadEnds`.
   */
  improve(maxPasses: number, deadEnds: ReadonlySet<number>): number {
    let length = this.length();
    for (let pass = 0; pass < maxPasses; pass++) {
      const before = length;
      for (let stop = 0; stop < this.size; stop++) {
        if (!this.unsettled[stop]) continue;
        this.unsettled[stop] = 0;
        const gain = this.swapRunsAfter(stop);
        length -= gain;
        if (gain > 0 && deadEnds.has(length)) {
          this.unsettled.fill(0);
          return length;
        }
      }
      if (length === before) length -= this.reverseBestRun();
      if (length === before) break;
    }
    return length;
  }

  /**
   * Or-3opt, which keeps every run's direction. A move that gains must gain at each of its steps
   * when started from the right cut, so only the few nearer stops are tried. Gives the gain.
   */
  private swapRunsAfter(a: number): number {
    const { size, stops, nearest, between } = this;
    const aPlace = this.places[a] ?? 0;
    const afterA = stops[aPlace + 1] ?? 0;
    const firstCut = between[a * size + afterA] ?? 0;
    for (let i = a * (size - 1), iEnd = i + size - 1; i < iEnd; i++) {
      const afterB = nearest[i] ?? 0;
      const firstGain = firstCut - (between[a * size + afterB] ?? 0);
      if (firstGain <= 0) break;
      const bPlace = this.placeBefore(afterB);
      const b = stops[bPlace] ?? 0;
      const secondCut = firstGain + (between[b * size + afterB] ?? 0);
      for (let j = b * (size - 1), jEnd = j + size - 1; j < jEnd; j++) {
        const afterC = nearest[j] ?? 0;
        const secondGain = secondCut - (between[b * size + afterC] ?? 0);
        if (secondGain <= 0) break;
        const cPlace = this.placeBefore(afterC);
        const c = stops[cPlace] ?? 0;
        const gain =
          secondGain + (between[c * size + afterC] ?? 0) - (between[c * size + afterA] ?? 0);
        if (gain < MIN_GAIN || !isInTurn(aPlace, bPlace, cPlace)) continue;
        this.swapRuns(aPlace, bPlace, cPlace);
        return gain;
      }
    }
    return 0;
  }

  /** 2-opt, counting that a reversed run has a length of its own. Gives the gain. */
  private reverseBestRun(): number {
    const { size, stops, between } = this;
    let bestGain = MIN_GAIN;
    let bestBefore = 0;
    let bestLast = 0;
    for (let last = 2; last < size; last++) {
      const end = stops[last] ?? 0;
      const after = stops[last + 1] ?? 0;
      let first = end;
      let inside = between[end * size + after] ?? 0;
      for (let before = last - 1; before >= 0; before--) {
        const outside = stops[before] ?? 0;
        inside += between[outside * size + first] ?? 0;
        const gain =
          inside - (between[outside * size + end] ?? 0) - (between[first * size + after] ?? 0);
        if (gain > bestGain) {
          bestGain = gain;
          bestBefore = before;
          bestLast = last;
        }
        inside -= between[first * size + outside] ?? 0;
        first = outside;
      }
    }
    if (bestLast === 0) return 0;
    this.reverse(bestBefore, bestLast);
    return bestGain;
  }

  private way(from: number, to: number): number {
    return this.between[from * this.size + to] ?? 0;
  }

  private hop(fromPlace: number, toPlace: number): number {
    return this.way(this.stopAt(fromPlace), this.stopAt(toPlace));
  }

  private stopAt(place: number): number {
    return this.stops[place] ?? 0;
  }

  private placeBefore(stop: number): number {
    return (stop === 0 ? this.size : (this.places[stop] ?? 0)) - 1;
  }

  private put(stop: number, place: number): void {
    this.stops[place] = stop;
    this.places[stop] = place;
  }

  private unsettle(cut: number): void {
    this.unsettled[this.stopAt(cut)] = 1;
    this.unsettled[this.stopAt(cut + 1)] = 1;
  }
}

/** Whether going round the tour from `a` meets `b` before `c`. */
function isInTurn(a: number, b: number, c: number): boolean {
  return (a < b && b < c) || (b < c && c < a) || (c < a && a < b);
}
