/** An expected refusal is a value; only the unexpected is thrown. */
export type Result<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export function accept<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function refuse<const Problem>(problem: Problem): Result<never, Problem> {
  return { ok: false, problem };
}

/** For library calls that report malformed input by throwing. */
export function attempt<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}
