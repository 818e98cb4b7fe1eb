// Tests run on Node, so only the type check can reject a built-in that Hermes lacks. This file
// fails to compile when `lib` in tsconfig.json, or a dependency's types, admit one of them.

export type MissingBuiltIns = [
  // @ts-expect-error Missing in Hermes.
  unknown[]['toSorted'],
  // @ts-expect-error Missing in Hermes.
  typeof Object.groupBy,
  // @ts-expect-error Missing in Hermes.
  typeof Array.fromAsync,
  // @ts-expect-error Missing in Hermes.
  typeof Iterator,
  // @ts-expect-error Missing in Hermes.
  ReturnType<Map<string, string>['values']>['map'],
  // @ts-expect-error Missing in Hermes.
  typeof FinalizationRegistry,
  // @ts-expect-error Missing in Hermes.
  typeof Intl.ListFormat,
  // @ts-expect-error Missing in Hermes.
  typeof Intl.Segmenter,
];
