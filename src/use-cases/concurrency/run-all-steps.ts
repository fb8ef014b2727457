/** Runs `steps` in order even when some fail, and then rejects with the first error. */
export async function runAllSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runStep().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
