/** Counts what an import left out of one file, by reason, and keeps an example of each. */
export class Skipped {
  private readonly reasons = new Map<string, { count: number; example: string }>();

  add(reason: string, example: string): void {
    const entry = this.reasons.get(reason) ?? { count: 0, example };
    entry.count++;
    this.reasons.set(reason, entry);
  }

  /** The commonest reason comes first. */
  lines(): string[] {
    return [...this.reasons]
      .sort(([, a], [, b]) => b.count - a.count)
      .map(([reason, { count, example }]) => `${counted(count)} ${reason} (first: ${example})`);
  }
}

export function counted(count: number): string {
  return count.toLocaleString('en');
}
