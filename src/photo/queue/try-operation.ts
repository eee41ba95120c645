/** Resolves with false if `operation` fails. For a step that is optional or is repeated later. */
export async function tryOperation(operation: () => Promise<void> | void): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch {
    return false;
  }
}
