/** What a run did, and each invariant that it found violated. */
export class RunReport {
  readonly counts: Record<string, number> = {};
  readonly violations: string[] = [];

  incrementCount(name: string, amount = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + amount;
  }

  /** Checks run inside the app's callbacks, where a thrown error would pass for a failed sync. */
  addViolation(message: string): void {
    this.violations.push(message);
  }

  compareValues(subject: string, actual: Record<string, unknown>, expected: typeof actual): void {
    for (const key of new Set([...Object.keys(actual), ...Object.keys(expected)])) {
      if (actual[key] === expected[key]) continue;
      const values = `${JSON.stringify(actual[key])}, expected ${JSON.stringify(expected[key])}`;
      this.addViolation(`${subject}: ${key} is ${values}`);
    }
  }
}
