/** Logs a failure that has no screen to appear on. The log stays on the device. */
export function reportError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}

/** Lets `task` continue without a caller, and logs its rejection. */
export function runDetached(operationName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportError(operationName, error));
}
