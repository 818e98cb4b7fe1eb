/** The outcome of reading typed input. `message` is written for the user and names the cause. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { ok: false, message };
}
