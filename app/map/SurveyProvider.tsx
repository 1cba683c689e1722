import { createContext, use, useMemo, type ReactNode } from 'react';

import { SECOND } from '@/domain/time';
import { useEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRollups } from '@/hooks/useRollups';
import { surveyDevices, surveyEstate, type Outlook, type Survey } from '@/store/map/survey';

import { useMapFilters } from './useMapFilters';

const NO_DEVICES = surveyDevices([], 0);
const SurveyContext = createContext(NO_DEVICES);

/** One pass over the estate serves the chips, the list and the notices. A new value alone does not cause one. */
export function SurveyProvider({ outlook, children }: { outlook?: Outlook; children: ReactNode }): ReactNode {
  const filters = useMapFilters();
  const estate = useRollups();
  const alerts = useEstate('alerts');
  const now = useNow(5 * SECOND);
  const survey = useMemo(
    () => (alerts.loaded ? surveyEstate(estate.rollups, now, filters, outlook) : NO_DEVICES),
    [estate, alerts, now, filters, outlook],
  );
  return <SurveyContext value={survey}>{children}</SurveyContext>;
}

export function useSurvey(): Survey {
  return use(SurveyContext);
}
