/** A problem for whoever runs the command. Its message is one line that says what to do. */
export class OperatorError extends Error {}

/** Rethrows any failure of `work` as an `OperatorError`, with the cause worked into the advice. */
export async function explained<Result>(
  work: () => Promise<Result>,
  advice: (cause: string) => string,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(advice((message || String(code)).split('\n')[0]), { cause: error });
  }
}
