import type { Intake } from '@/api/ingest/intake';
import type { Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';

export function integrationFeature(_services: Services, _intake: Intake): Feature {
  return {};
}
