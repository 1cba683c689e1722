import { useEffect, useMemo, useState } from 'react';

import type { TemplateAnswer } from '@/domain/devices/pairing';
import { previewTemplate, type TemplatePreview } from '@/domain/devices/templatePreview';
import { useIsLive, useUnits } from '@/hooks/useSession';
import { failureOf, type Failure } from '@/store/server/http';
import { request } from '@/store/server/request';

interface Outcome {
  asked?: { template_id: string };
  preview?: TemplatePreview;
  failure?: Failure;
}

/** After an answer, the same template's last preview stays in sight while the next one loads. */
export function useTemplatePreview(
  ids: string[],
  templateId: string | undefined,
  answers: TemplateAnswer[],
): Omit<Outcome, 'asked'> & { loading: boolean } {
  const units = useUnits();
  const isLive = useIsLive();
  const [outcome, setOutcome] = useState<Outcome>({});
  const body = useMemo(
    () => (templateId ? { ids, template_id: templateId, answers, units } : undefined),
    [ids, templateId, answers, units],
  );
  useEffect(() => {
    if (!body) return;
    let isCurrent = true;
    request(previewTemplate, { body }).then(
      (preview) => isCurrent && setOutcome({ asked: body, preview }),
      (error: unknown) => isCurrent && setOutcome({ asked: body, failure: failureOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [body, isLive]);
  const loading = outcome.asked !== body;
  return outcome.asked?.template_id === templateId ? { ...outcome, loading } : { loading };
}
