/** An expected failure is a value with a `kind`, so that each one can be given its own wording. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function ok(): Result<void, never>;
export function ok<Value>(value: Value): Result<Value, never>;
export function ok(value?: unknown): Result<unknown, never> {
  return { ok: true, value };
}

export function fail<const Failure extends { kind: string }>(
  failure: Failure,
): Result<never, Failure> {
  return { ok: false, failure };
}
