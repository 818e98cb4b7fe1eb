/** Runs a script's main function, and reports a failure as its message alone, with exit code 1. */
export function runScript(main: () => Promise<unknown>) {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
