import { LRUCache } from 'lru-cache';

import type { WeatherReport, WeatherSource } from '@/api/platform/adapters';
import type { Services } from '@/api/platform/services';
import type { Position } from '@/domain/devices/view';
import { MINUTE, SECOND } from '@/domain/time';

const KEEP_FOR = 10 * MINUTE;
const RETRY_AFTER = MINUTE;
const GIVE_UP_AFTER = 15 * SECOND;
const MOST_QUESTIONS_AT_ONCE = 64;

/** Sites within about a kilometre share one answer, and the source never learns exactly where they are. */
function cellOf({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

function keyOf(position: Position): string {
  return Object.values(cellOf(position)).join();
}

/** What the weather source last said of each place. "No coverage" is remembered too. */
export class WeatherCache {
  private readonly answers = new LRUCache<string, { report: WeatherReport | null; askAgainAt: number }>({
    max: 20_000,
  });
  private readonly questions = new Map<string, Promise<void>>();

  constructor(
    readonly source: WeatherSource,
    private readonly services: Pick<Services, 'now' | 'log'>,
  ) {}

  reportAt(position: Position): WeatherReport | null {
    return this.answers.get(keyOf(position))?.report ?? null;
  }

  isDue(position: Position): boolean {
    return (this.answers.get(keyOf(position))?.askAgainAt ?? -Infinity) <= this.services.now();
  }

  /** Asks the source, unless it has been asked already or has its hands full. Never rejects. */
  async refresh(position: Position): Promise<void> {
    const key = keyOf(position);
    if (this.isDue(position) && !this.questions.has(key) && this.questions.size < MOST_QUESTIONS_AT_ONCE) {
      this.questions.set(
        key,
        this.ask(position).finally(() => this.questions.delete(key)),
      );
    }
    return this.questions.get(key);
  }

  private async ask(position: Position): Promise<void> {
    const { now, log } = this.services;
    try {
      const report = await this.source.reportAt(cellOf(position), AbortSignal.timeout(GIVE_UP_AFTER));
      this.answers.set(keyOf(position), { report, askAgainAt: now() + KEEP_FOR });
    } catch (error) {
      log.warn({ err: error }, 'The weather source failed');
      this.answers.set(keyOf(position), { report: this.reportAt(position), askAgainAt: now() + RETRY_AFTER });
    }
  }
}
