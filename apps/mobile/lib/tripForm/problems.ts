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

/** Collects the problems of one step. */
export function createReporter(problems: Problem[], step: Step) {
  function report(field: FieldName, prompt: string, message: string): undefined {
    problems.push({ step, field, prompt, message });
  }
  function read<Value>(field: FieldName, prompt: string, result: ParseResult<Value>) {
    return result.ok ? result.value : report(field, prompt, result.message);
  }
  return { report, read };
}

export type Reporter = ReturnType<typeof createReporter>;

export function getPrompt(text: string, noun: string): string {
  return `${text.trim() === '' ? 'Enter' : 'Check'} ${noun}`;
}
