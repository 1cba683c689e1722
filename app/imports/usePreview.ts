import { useEffect, useState } from 'react';

import { failureOf, type Failure } from '@/store/server/http';

import { sendDraft, type Draft, type Previewed } from './draft';

/** Several choices in quick succession send the file once. */
export const SETTLE_MS = 250;

interface Outcome {
  /** The draft that has been answered. */
  of?: Draft;
  result?: Previewed;
  failure?: Failure;
}

/** The last preview stays in sight while the next one loads. */
export function usePreview(draft: Draft): Omit<Outcome, 'of'> & { loading: boolean; sent: number } {
  const [outcome, setOutcome] = useState<Outcome>({});
  const [sent, setSent] = useState(0);
  useEffect(() => {
    let current = true;
    const timer = setTimeout(() => {
      setSent(0);
      sendDraft(draft, { preview: 'true' }, (fraction) => current && setSent(fraction)).then(
        (result) => current && setOutcome({ of: draft, result: result as Previewed }),
        (error: unknown) => current && setOutcome(({ result }) => ({ of: draft, result, failure: failureOf(error) })),
      );
    }, SETTLE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [draft]);
  const loading = outcome.of !== draft;
  return { result: outcome.result, failure: loading ? undefined : outcome.failure, loading, sent };
}
