/** Gains smaller than this are rounding noise, and chasing them could go round in circles. */
const MIN_GAIN = 1e-6;

/** A round trip that can be changed in place. Stop 0 stays in place 0, and cut `n` follows place `n`. */
export class Tour {
  readonly size: number;
  /** The stop in each place. One more place holds stop 0 again. */
  private readonly stops: Int32Array;
  /** The ways between stops, in a row for each start, and again in a row for each end. */
  private readonly from: Float64Array;
  private readonly into: Float64Array;
  /** For each stop, a row of all the others, nearest first. */
  private readonly nearest: Int32Array;
  /** Stops whose neighbours changed since they were last tried. */
  private readonly unsettled: Uint8Array;
  /** The hashes of the orders at which `improve` has ended. */
  private readonly deadEnds = new Set<number>();
  /** `measure` keeps these four. A hash of the order. */
  private hash = 0;
  /** Each stop's place. */
  private readonly places: Int32Array;
  /** The way from each place to the next. */
  private readonly onward: Float64Array;
  /** How much longer the tour up to each place is when driven backwards. */
  private readonly extraBack: Float64Array;
  /** The best move so far at one cut, and its other cuts. A reversal has no `c`. */
  private readonly move = { gain: MIN_GAIN, b: 0, c: -1 };

  constructor(metres: number[][]) {
    const all = [...metres.keys()];
    const size = (this.size = all.length);
    this.stops = Int32Array.from([...all, 0]);
    this.from = new Float64Array(size * size);
    this.into = new Float64Array(size * size);
    this.nearest = new Int32Array(size * size);
    metres.forEach((row, stop) => {
      this.from.set(row, stop * size);
      row.forEach((way, to) => (this.into[to * size + stop] = way));
      const others = all.toSpliced(stop, 1).sort((a, b) => (row[a] ?? 0) - (row[b] ?? 0));
      this.nearest.set(others, stop * size);
    });
    this.unsettled = new Uint8Array(size).fill(1);
    this.places = new Int32Array(size);
    this.onward = new Float64Array(size);
    this.extraBack = new Float64Array(size);
  }

  saveTo(order: Int32Array): void {
    for (let place = 0; place < this.size; place++) order[place] = this.stopAt(place);
  }

  restore(order: Int32Array): void {
    this.stops.set(order);
  }

  /** Drives the run between two cuts the other way round. */
  reverse(a: number, b: number): void {
    for (let low = Math.min(a, b) + 1, high = Math.max(a, b); low < high; low++, high--) {
      const stop = this.stopAt(low);
      this.stops[low] = this.stopAt(high);
      this.stops[high] = stop;
    }
    this.unsettle(a);
    this.unsettle(b);
  }

  /** Swaps the two runs between three cuts. */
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
   * Finding that none is left is most of the work, so it also stops where it has stopped before.
   */
  improve(maxPasses: number): number {
    let length = this.measure();
    for (let pass = 0, before = Infinity; pass < maxPasses && length < before; pass++) {
      before = length;
      for (let stop = 0; stop < this.size; stop++) {
        if (!this.unsettled[stop]) continue;
        this.unsettled[stop] = 0;
        if (!this.moveAt(this.places[stop] ?? 0)) continue;
        length = this.measure();
        if (!this.deadEnds.has(this.hash)) continue;
        this.unsettled.fill(0);
        return length;
      }
    }
    this.deadEnds.add(this.hash);
    return length;
  }

  /** Gives the length, having brought up to date all that follows from the order of the stops. */
  private measure(): number {
    const { size, stops, places, from, into, onward, extraBack } = this;
    let length = 0;
    let lengthBack = 0;
    let hash = 0;
    for (let place = 0, stop = 0; place < size; place++) {
      const next = stops[place + 1] ?? 0;
      const way = from[stop * size + next] ?? 0;
      places[stop] = place;
      onward[place] = way;
      extraBack[place] = lengthBack - length;
      length += way;
      lengthBack += into[stop * size + next] ?? 0;
      hash = (Math.imul(hash, 1_664_525) + next) | 0;
      stop = next;
    }
    this.hash = hash;
    return length;
  }

  /** Makes the better of the two kinds of move that use the cut `a`, if either gains. */
  private moveAt(a: number): boolean {
    const { move } = this;
    move.gain = MIN_GAIN;
    this.findSwap(a);
    this.findReversal(a);
    if (move.gain === MIN_GAIN) return false;
    if (move.c < 0) this.reverse(a, move.b);
    else this.swapRuns(a, move.b, move.c);
    return true;
  }

  /**
   * Or-3opt, which keeps every run's direction. A move that gains must gain at its first step when
   * started from the right cut, so only the few nearer stops are tried.
   */
  private findSwap(a: number): void {
    const { size, stops, from, into, onward, move } = this;
    const fromA = this.stopAt(a) * size;
    const intoAfterA = this.stopAt(a + 1) * size;
    for (let i = fromA; move.gain === MIN_GAIN; i++) {
      const afterB = this.nearest[i] ?? 0;
      const firstGain = (onward[a] ?? 0) - (from[fromA + afterB] ?? 0);
      if (firstGain <= 0) return;
      const start = this.places[afterB] ?? 0;
      const b = (start === 0 ? size : start) - 1;
      const fromB = this.stopAt(b) * size;
      const opened = firstGain + (onward[b] ?? 0);
      for (let c = start, stop = afterB; c !== a; c = c + 1 === size ? 0 : c + 1) {
        const next = stops[c + 1] ?? 0;
        const joined = (from[fromB + next] ?? 0) + (into[intoAfterA + stop] ?? 0);
        this.offer(opened + (onward[c] ?? 0) - joined, b, c);
        stop = next;
      }
    }
  }

  /** 2-opt, counting that a reversed run has a length of its own. */
  private findReversal(a: number): void {
    const { size, stops, from, into, onward, extraBack } = this;
    const row = this.stopAt(a) * size;
    const nextRow = this.stopAt(a + 1) * size;
    const behind = (onward[a] ?? 0) - (extraBack[a] ?? 0);
    for (let b = 0, stop = 0; b < a - 1; b++) {
      const next = stops[b + 1] ?? 0;
      const joined = (into[row + stop] ?? 0) + (into[nextRow + next] ?? 0);
      this.offer(behind + (onward[b] ?? 0) + (extraBack[b + 1] ?? 0) - joined, b, -1);
      stop = next;
    }
    if (a + 2 >= size) return;
    const ahead = (onward[a] ?? 0) + (extraBack[a + 1] ?? 0);
    for (let b = a + 2, stop = this.stopAt(b); b < size; b++) {
      const next = stops[b + 1] ?? 0;
      const joined = (from[row + stop] ?? 0) + (from[nextRow + next] ?? 0);
      this.offer(ahead + (onward[b] ?? 0) - (extraBack[b] ?? 0) - joined, b, -1);
      stop = next;
    }
  }

  private offer(gain: number, b: number, c: number): void {
    const { move } = this;
    if (gain <= move.gain) return;
    move.gain = gain;
    move.b = b;
    move.c = c;
  }

  private stopAt(place: number): number {
    return this.stops[place] ?? 0;
  }

  private unsettle(cut: number): void {
    this.unsettled[this.stopAt(cut)] = 1;
    this.unsettled[this.stopAt(cut + 1)] = 1;
  }
}
