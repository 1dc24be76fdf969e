import type { z } from 'zod';
import { parseCount, parseMoney, type ParsedNumber } from '@/core/numbers';
import { ok, type Result } from '@/core/result';
import { describeFailure, fieldText } from '@/i18n/common';

/** Turns what a field holds into what is saved, or into the error to show beside it. */
export type Rule<Input, Output> = (value: Input) => Result<Output, string>;

function refuse(message: string): Result<never, string> {
  return { ok: false, failure: message };
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big') {
    return (issue.origin === 'string' ? fieldText.tooLong : fieldText.tooLarge)(
      Number(issue.maximum),
    );
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string'
      ? fieldText.required
      : fieldText.tooSmall(Number(issue.minimum));
  }
  return issue.message;
}

/** Checks a field with the schema that its record and the server use. */
function schema<Output>(type: z.ZodType<Output>, message?: string): Rule<unknown, Output> {
  return (value) => {
    const parsed = type.safeParse(value);
    if (parsed.success) return ok(parsed.data);
    return refuse(message ?? parsed.error.issues.map(describeIssue).join('. '));
  };
}

/** Reads a typed number, then checks it against `range` if there is one. */
function number(
  parse: (text: string) => ParsedNumber,
  range?: z.ZodType<number>,
): Rule<string, number> {
  return (text) => {
    const parsed = parse(text);
    if (!parsed.ok) return refuse(describeFailure(parsed.failure));
    return range ? schema(range)(parsed.value) : parsed;
  };
}

/** A blank field gives null. */
function optional<Output>(rule: Rule<string, Output>): Rule<string, Output | null> {
  return (text) => (text.trim() === '' ? ok(null) : rule(text));
}

export const rules = {
  schema,
  number,
  optional,
  refuse,
  count: number(parseCount),
  money: number(parseMoney),
};
