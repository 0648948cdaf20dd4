/** A periodic OS task that ends an expired walk. It runs at most every 15 minutes, and only online. */
export interface BackgroundTaskScheduler {
  /** Set it synchronously at start-up: the OS can launch the process only to run the task. */
  setExpiryHandler(handler: () => Promise<void>): void;
  scheduleExpiryTask(): Promise<void>;
  /** Has no effect when the task is not scheduled. */
  cancelExpiryTask(): Promise<void>;
}
