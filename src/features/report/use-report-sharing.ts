import { useCallback, useEffect, useRef, useState } from 'react';

import { getErrorCode } from '@/core/app-error';
import { useServices } from '@/services/services';

import { createReportPdf, type ReportFailure } from './document/create-report-pdf';
import type { Report } from './document/report';

type SharingState =
  | { status: 'idle' | 'sharing' }
  | { status: 'creating'; completedCount: number; totalCount: number }
  | ReportFailure;

export interface ReportSharing {
  state: SharingState;
  shareReport: (report: Report) => Promise<void>;
  /** Cancels the creation, or dismisses its failure. */
  resetSharing: () => void;
}

export function useReportSharing(): ReportSharing {
  const services = useServices();
  const [state, setState] = useState<SharingState>({ status: 'idle' });
  /** Null unless a report is being created or shared. */
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function createAndSharePdf(report: Report, signal: AbortSignal): Promise<SharingState> {
    const showProgress = (completedCount: number): void =>
      setState({ status: 'creating', completedCount, totalCount: report.entries.length });

    showProgress(0);
    const result = await createReportPdf(services, report, { signal, onProgress: showProgress });
    if (result.status === 'failed') return result;
    if (result.status === 'cancelled' || signal.aborted) return { status: 'idle' };

    setState({ status: 'sharing' });
    services.haptics.playEffect('success');
    try {
      await services.sharing.shareFile(result.uri, 'pdf');
      return { status: 'idle' };
    } catch (error) {
      return { status: 'failed', code: getErrorCode(error), entryIndex: null };
    }
  }

  async function shareReport(report: Report): Promise<void> {
    if (controllerRef.current !== null) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const finalState = await createAndSharePdf(report, controller.signal);
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    if (finalState.status === 'failed') services.haptics.playEffect('error');
    setState(finalState);
  }

  // Printing cannot be interrupted, so the screen returns at once and the result is dropped.
  const resetSharing = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }, []);

  return { state, shareReport, resetSharing };
}
