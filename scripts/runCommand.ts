/** Runs a command's work. A failure is one clear line and a failing exit code. */
export function runCommand(work: () => unknown): void {
  Promise.resolve()
    .then(work)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    });
}
