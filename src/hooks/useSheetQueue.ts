import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

/** Outlasts the closing animation of a Modal that is unmounted, which never calls `onDismiss`. */
const DISMISSAL_TIMEOUT_MS = 1000;

interface SheetRequest {
  presentSheet: () => void;
}

/** The first request belongs to the sheet that is open or closing. */
const requests: SheetRequest[] = [];
const listeners = new Set<() => void>();

function enqueueRequest(request: SheetRequest): void {
  requests.push(request);
  if (requests.length === 1) request.presentSheet();
  listeners.forEach((listener) => listener());
}

function dequeueRequest(request: SheetRequest): void {
  const index = requests.indexOf(request);
  if (index === -1) return;
  requests.splice(index, 1);
  if (index === 0) requests[0]?.presentSheet();
  listeners.forEach((listener) => listener());
}

function subscribeToQueue(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Presents sheets one at a time, in the order of their requests. iOS refuses a Modal while another
 * is open or closing, and React Native does not retry it. Call `reportDismissal` from `onDismiss`.
 */
export function useSheetQueue(isRequested: boolean) {
  const [isFirst, setIsFirst] = useState(false);
  const presentedRequest = useRef<SheetRequest>(undefined);

  useEffect(() => {
    if (!isRequested) return;
    const request: SheetRequest = {
      presentSheet() {
        presentedRequest.current = request;
        setIsFirst(true);
      },
    };
    enqueueRequest(request);

    return () => {
      setIsFirst(false);
      const isAwaitingDismissal = Platform.OS === 'ios' && requests[0] === request;
      if (isAwaitingDismissal) setTimeout(() => dequeueRequest(request), DISMISSAL_TIMEOUT_MS);
      else dequeueRequest(request);
    };
  }, [isRequested]);

  function reportDismissal(): void {
    if (presentedRequest.current) dequeueRequest(presentedRequest.current);
  }

  return { isPresented: isRequested && isFirst, reportDismissal };
}

export function useIsSheetOpen(): boolean {
  return useSyncExternalStore(subscribeToQueue, () => requests.length > 0);
}
