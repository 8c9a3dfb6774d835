import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getErrorCode } from '../../api/errors';
import type { ScanResult } from '../../api/generated';
import { useScanMember } from '../../api/scans';
import { useServices } from '../../context/ServicesContext';
import { parseQrPayload } from '../../utils/qrPayload';

export type ScanState =
  | { status: 'idle' | 'pending' | 'unrecognised' | 'ownCode' }
  | { status: 'failed'; error: unknown }
  | { status: 'scanned'; result: ScanResult };

/** A dismissed code counts as a new scan only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2_000;
const NO_SCAN = { payload: '', seenAt: 0, status: 'idle' as ScanState['status'] };

function toErrorState(error: unknown): ScanState {
  const code = getErrorCode(error);
  if (code === 'code_not_recognised') return { status: 'unrecognised' };
  if (code === 'own_code') return { status: 'ownCode' };
  return { status: 'failed', error };
}

/** Turns the camera's stream of payloads into one request and one result at a time. */
export function useScanSession() {
  const { haptics } = useServices();
  const { mutate: scanMember } = useScanMember();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  // A ref, because the camera reports many frames before the next render.
  const lastScan = useRef({ ...NO_SCAN });

  function showState(nextState: ScanState): void {
    lastScan.current.status = nextState.status;
    setState(nextState);
  }

  function showOutcome(outcome: ScanState): void {
    if (outcome.status === 'scanned') haptics.playSuccess();
    else haptics.playError();
    showState(outcome);
  }

  function submitLastScan(): void {
    const qrToken = parseQrPayload(lastScan.current.payload);
    if (qrToken === null) return showOutcome({ status: 'unrecognised' });
    showState({ status: 'pending' });
    scanMember(qrToken, {
      onSuccess: (result) => showOutcome({ status: 'scanned', result }),
      onError: (error) => showOutcome(toErrorState(error)),
    });
  }

  function handleScan(payload: string): void {
    const scan = lastScan.current;
    const isSameCode = payload === scan.payload;
    const isStillInView = isSameCode && Date.now() - scan.seenAt < RESCAN_DELAY_MS;
    if (isSameCode) scan.seenAt = Date.now();
    if (scan.status !== 'idle' || isStillInView) return;
    lastScan.current = { ...scan, payload, seenAt: Date.now() };
    submitLastScan();
  }

  // Leaving the tab resets the scanner, unless the code has yet to reach the server.
  useFocusEffect(
    useCallback(
      () => () => {
        const { status } = lastScan.current;
        if (status === 'pending' || status === 'failed') return;
        lastScan.current = { ...NO_SCAN };
        setState({ status: 'idle' });
      },
      [],
    ),
  );

  return {
    state,
    hasResult: state.status !== 'idle' && state.status !== 'pending',
    handleScan,
    retryScan: submitLastScan,
    dismissResult: () => showState({ status: 'idle' }),
  };
}
