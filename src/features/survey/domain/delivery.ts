/** When a response is sent, and what each outcome does to its status. */
import type { HttpResponse } from '@/adapters';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils';

import type { SurveyAnswers } from './answers';

/** The delay after each failed attempt. The attempt after the last delay is the final one. */
const BACKOFF_DELAYS_MS = [
  5 * MS_PER_SECOND,
  30 * MS_PER_SECOND,
  2 * MS_PER_MINUTE,
  10 * MS_PER_MINUTE,
];

export interface DeliveryState {
  status: 'queued' | 'sent' | 'failed';
  attempts: number;
  nextAttemptAtMs: number;
}

export interface SurveyResponse extends DeliveryState {
  /** The idempotency key of every send. */
  id: string;
  answers: SurveyAnswers;
  createdAtMs: number;
}

/** `unavailable` is a transient failure; `offline` is one during which the connection was lost. */
export type SendOutcome = 'accepted' | 'refused' | 'unavailable' | 'offline';

export function createQueuedState(timeMs: number): DeliveryState {
  return { status: 'queued', attempts: 0, nextAttemptAtMs: timeMs };
}

export function classifyHttpResponse({
  status,
  contentType,
  isRedirected,
}: HttpResponse): SendOutcome {
  if (status >= 400 && status < 500) return 'refused';
  // A captive portal answers 200 with its own page.
  const isPortalPage = isRedirected || /html/i.test(contentType);
  return status === 200 && !isPortalPage ? 'accepted' : 'unavailable';
}

/** 0 when an attempt is due. A wait longer than the backoff means that the clock was set back. */
export function getRemainingDelayMs(state: DeliveryState, timeMs: number): number {
  const delayMs = state.nextAttemptAtMs - timeMs;
  const backoffMs = BACKOFF_DELAYS_MS[state.attempts - 1] ?? 0;
  return delayMs > 0 && delayMs <= backoffMs ? delayMs : 0;
}

/** Only a send that was due spends an attempt, so repeated reconnects cannot exhaust them. */
export function applySendOutcome(
  state: DeliveryState,
  { outcome, wasDue, timeMs }: { outcome: SendOutcome; wasDue: boolean; timeMs: number },
): DeliveryState {
  const attempts = state.attempts + (wasDue ? 1 : 0);
  if (outcome === 'accepted') return { ...state, status: 'sent', attempts };
  if (outcome === 'refused') return { ...state, status: 'failed', attempts };
  if (outcome === 'offline' || !wasDue) return state;
  if (attempts > BACKOFF_DELAYS_MS.length) return { ...state, status: 'failed', attempts };
  return { status: 'queued', attempts, nextAttemptAtMs: timeMs + BACKOFF_DELAYS_MS[attempts - 1] };
}
