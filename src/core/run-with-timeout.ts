import { AppError } from './app-error';

/** Rejects with the code `timeout` after `timeoutMs`. It does not cancel `operation`. */
export function runWithTimeout<Result>(
  operationName: string,
  timeoutMs: number,
  operation: Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new AppError('timeout', `${operationName} timed out: timeoutMs=${timeoutMs}`));
    }, timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
