import type { ParseResult } from '@pitsplit/shared';
import type { FieldPath } from 'react-hook-form';
import type { Step, TripFormValues } from './values';

export type FieldName = FieldPath<TripFormValues>;

export interface Problem {
  step: Step;
  field: FieldName;
  /** Shown beside the field. */
  message: string;
  /** Shown on the step's button. */
  prompt: string;
}

/** Appends the problems of one step to `problems`. */
export function createProblemCollector(problems: Problem[], step: Step) {
  function addProblem(field: FieldName, prompt: string, message: string): undefined {
    problems.push({ step, field, prompt, message });
  }
  /** Returns the parsed value, or adds the failure as a problem and returns undefined. */
  function unwrapResult<Value>(field: FieldName, prompt: string, result: ParseResult<Value>) {
    return result.ok ? result.value : addProblem(field, prompt, result.message);
  }
  return { addProblem, unwrapResult };
}

export type ProblemCollector = ReturnType<typeof createProblemCollector>;

export function getPrompt(text: string, noun: string): string {
  return `${text.trim() === '' ? 'Enter' : 'Check'} ${noun}`;
}
