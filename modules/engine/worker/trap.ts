/**
 * Carries an error from a callback past the WebAssembly code that called it. Thrown straight through,
 * it would wreck that code's state; left unsaid, a failed read would pass for a damaged file.
 */
export class Trap {
  private caught?: { error: unknown };

  /** Runs a callback's work. From the first failure on, answers with `refusal`. */
  attempt<T>(work: () => T, refusal: T): T {
    try {
      return this.caught ? refusal : work();
    } catch (error) {
      this.caught = { error };
      return refusal;
    }
  }

  /** Runs WebAssembly code. A callback's failure replaces whatever that code made of it. */
  around<T>(work: () => T): T {
    try {
      return work();
    } finally {
      if (this.caught) throw this.caught.error;
    }
  }
}
