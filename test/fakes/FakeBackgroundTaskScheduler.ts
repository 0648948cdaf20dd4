import type { BackgroundTaskScheduler } from '@/adapters';

export class FakeBackgroundTaskScheduler implements BackgroundTaskScheduler {
  isScheduled = false;
  private expiryHandler?: () => Promise<void>;

  setExpiryHandler = (handler: () => Promise<void>) => void (this.expiryHandler = handler);
  scheduleExpiryTask = async () => void (this.isScheduled = true);
  cancelExpiryTask = async () => void (this.isScheduled = false);

  async runExpiryTask() {
    if (this.isScheduled) await this.expiryHandler?.();
  }

  terminateProcess() {
    this.expiryHandler = undefined;
  }
}
