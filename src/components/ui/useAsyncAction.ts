import { useRef, useState } from 'react';

import { reportError } from '@/utils';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Has no effect while a previous call is pending, so a double tap runs the action once. */
  runAction(...actionArguments: Arguments): Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

/** Tracks an action that a control starts, so that the screen can show its progress and failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  operationName: string,
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...actionArguments);
      setStatus('idle');
    } catch (error) {
      reportError(operationName, error);
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  return { runAction, isPending: status === 'pending', hasFailed: status === 'failed' };
}
