// The slowest scanners leave 100 ms between keys.
const SLOWEST_GAP_MS = 110;
const SHORTEST_CODE = 3;
// Stricter in a text field, where quick typing followed by Enter is common. `100.000` is money.
const CODE_IN_FIELD = /^(?![\d.,]*[.,]\d{3}$)(?=.*\d)\S{7,}$/;

/** Tells a scanner's run of keys, ended by Enter or Tab, from a person's typing. */
export class KeyBurst {
  private typed = '';
  private lastAt = -Infinity;

  /** Returns true when the character starts a new run. */
  add(character: string, at: number): boolean {
    const starts = at - this.lastAt > SLOWEST_GAP_MS;
    this.typed = starts ? character : this.typed + character;
    this.lastAt = at;
    return starts;
  }

  /** Ends the run, and returns its code if it was a scan. */
  end(at: number, inField: boolean): string | null {
    const code = at - this.lastAt > SLOWEST_GAP_MS ? '' : this.typed;
    this.lastAt = -Infinity;
    return (inField ? CODE_IN_FIELD.test(code) : code.length >= SHORTEST_CODE) ? code : null;
  }
}
