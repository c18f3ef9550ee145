import { createStore, type StoreApi } from "zustand/vanilla";
import { listUndeliveredInquiryIds } from "@/database/inquiry-queue";
import { computeRetryDelayMs } from "@/domain/trades/retry-delay";
import { UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";
import { isOnline } from "@/services/trades/connectivity";
import { deliverInquiry } from "@/services/trades/deliver-inquiry";

type ErrorListener = (error: unknown) => void;

/** Sends one inquiry at a time. The queue itself is in the database, so a restart loses nothing. */
export interface InquiryQueue {
  /** The id of the inquiry that has a request in flight. */
  activeInquiryId: StoreApi<string | null>;
  /** Resets the back-off and sends now, unless the server's Retry-After forbids it. Never rejects. */
  flush(): Promise<void>;
  /** Flushes, then retries on reconnect and with back-off until the returned function is called. */
  start(onError: ErrorListener): () => void;
}

function createInquiryQueue(services: Services): InquiryQueue {
  // Read once: it is half of the idempotency key, and deleting all data replaces it.
  const { deviceId } = services.settings.getState();
  const activeInquiryId = createStore<string | null>(() => null);
  /** Set while the queue is started. */
  let reportError: ErrorListener | null = null;
  let activeRun: Promise<void> | null = null;
  let isPassRequested = false;
  let failureCount = 0;
  let rateLimitEndMs = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to true if nothing is left to send. One failing inquiry does not block the others. */
  async function deliverAll(): Promise<boolean> {
    let isComplete = true;
    for (const inquiryId of listUndeliveredInquiryIds(services.database)) {
      if (Date.now() < rateLimitEndMs || !(await isOnline(services))) return false;

      activeInquiryId.setState(inquiryId);
      const result = await deliverInquiry(services, deviceId, inquiryId).finally(() =>
        activeInquiryId.setState(null),
      );
      if (result.outcome === "rateLimited") {
        rateLimitEndMs = Date.now() + result.retryAfterMs;
        return false;
      }
      if (result.outcome === "unreachable") isComplete = false;
      if (result.outcome === "returnedToDraft") {
        reportError?.(new UserFacingError("inquiries.errors.returnedToDraft"));
      }
    }
    return isComplete;
  }

  function scheduleRetry(): void {
    failureCount += 1;
    const rateLimitDelayMs = Math.max(rateLimitEndMs - Date.now(), 0);
    retryTimer = setTimeout(
      requestPass,
      rateLimitDelayMs + computeRetryDelayMs(failureCount, Math.random()),
    );
  }

  async function runRequestedPasses(): Promise<void> {
    let isComplete = false;
    while (isPassRequested) {
      isPassRequested = false;
      isComplete = await deliverAll().catch((error: unknown) => {
        // A local failure, such as a full disk, is reported once and then retried silently.
        if (failureCount === 0) reportError?.(error);
        return false;
      });
    }
    activeRun = null;
    if (!isComplete && reportError) scheduleRetry();
  }

  /** Requests that arrive during a pass are merged into one more pass. */
  function requestPass(): Promise<void> {
    clearTimeout(retryTimer);
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    return activeRun;
  }

  function flush(): Promise<void> {
    failureCount = 0;
    return requestPass();
  }

  function start(onError: ErrorListener): () => void {
    reportError = onError;
    const unsubscribe = services.networkMonitor.subscribeToReconnect(flush);
    void flush();
    return () => {
      reportError = null;
      unsubscribe();
      clearTimeout(retryTimer);
    };
  }

  return { activeInquiryId, flush, start };
}

const queuesByServices = new WeakMap<Services, InquiryQueue>();

/** Returns the one queue of services. Reopening the data creates new services, and so a new queue. */
export function getInquiryQueue(services: Services): InquiryQueue {
  const queue = queuesByServices.get(services) ?? createInquiryQueue(services);
  queuesByServices.set(services, queue);
  return queue;
}
