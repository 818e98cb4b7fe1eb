/** One reading of an unclear input. Choosing it replaces the field's text with `text`. */
export interface InputChoice {
  label: string;
  text: string;
}

/** The outcome of reading typed input. `message` is written for the user and names the cause. */
export type ParseResult<Value> =
  { ok: true; value: Value } | { ok: false; message: string; choices?: InputChoice[] };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectInput(message: string, choices?: InputChoice[]): ParseResult<never> {
  return { ok: false, message, ...(choices && { choices }) };
}
