import { LRUCache } from 'lru-cache';

import { SECOND } from '@/domain/time';

const SHARED_FOR = 30 * SECOND;

/** For answers that take long to work out: all who ask the same within half a minute get the same one. */
export function sharedAnswers<Answer>(): (key: string, now: number, compute: () => Promise<Answer>) => Promise<Answer> {
  const recent = new LRUCache<string, { at: number; answer: Promise<Answer> }>({
    max: 50,
    ttl: SHARED_FOR,
    ttlAutopurge: true,
  });
  return (key, now, compute) => {
    const earlier = recent.get(key);
    if (earlier && now - earlier.at < SHARED_FOR) return earlier.answer;
    const answer = compute();
    recent.set(key, { at: now, answer });
    answer.catch(() => recent.delete(key));
    return answer;
  };
}
