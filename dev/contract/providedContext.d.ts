import 'vitest';

declare module 'vitest' {
  export interface ProvidedContext {
    /** The server under test. */
    apiUrl: string;
  }
}
