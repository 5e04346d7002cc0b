/** The shortest round trip by Held and Karp's method: the best way home for each set of drops left. */
export function exactOrder(metres: number[][]): number[] {
  const size = metres.length;
  const between = Float64Array.from(metres.flat());
  const bit = (drop: number): number => 1 << (drop - 1);
  const allDrops = bit(size) - 1;
  const toFinish = new Float64Array((allDrops + 1) * size);
  const nextDrop = new Uint8Array(toFinish.length);
  toFinish.set(metres.map(([home = 0]) => home));

  for (let left = 1; left <= allDrops; left++) {
    toFinish.fill(Infinity, left * size, (left + 1) * size);
    for (let drop = 1; drop < size; drop++) {
      if (!(left & bit(drop))) continue;
      const rest = toFinish[(left ^ bit(drop)) * size + drop] ?? 0;
      for (let stop = 0; stop < size; stop++) {
        const length = (between[stop * size + drop] ?? 0) + rest;
        if (length >= (toFinish[left * size + stop] ?? 0)) continue;
        toFinish[left * size + stop] = length;
        nextDrop[left * size + stop] = drop;
      }
    }
  }

  const order = [0];
  for (let left = allDrops, stop = 0; left !== 0; left ^= bit(stop)) {
    stop = nextDrop[left * size + stop] ?? 0;
    order.push(stop);
  }
  return order;
}
