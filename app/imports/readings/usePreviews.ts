import { useEffect, useEffectEvent, useState } from 'react';

import type { PickedFile } from '@/store/platform/files';
import { failureOf } from '@/store/server/http';

import { SETTLE_MS } from '../usePreview';
import { sendReadings, type FileChoices, type FileOutcome, type SharedChoices } from './draft';

interface Answer extends FileOutcome {
  /** The choices that it answers, as text. */
  reading: string;
  detail: string;
}

interface Previews {
  outcomes: (FileOutcome | undefined)[];
  /** The file that is being read, and how much of it has been sent. */
  loading: PickedFile | undefined;
  sent: number;
  retry(): void;
}

/**
 * Previews the files one after another, the shown one first. A choice of zone or columns cannot make a file unreadable,
 * so after one only the shown file is sent again. Nothing is sent without `shared`.
 */
export function usePreviews(
  files: PickedFile[],
  shown: number,
  shared: SharedChoices | undefined,
  own: FileChoices[],
): Previews {
  const [answers, setAnswers] = useState<Record<number, Answer | undefined>>({});
  const [sent, setSent] = useState(0);
  const readingOf = (index: number): string => JSON.stringify([shared?.device_id, shared?.stations, own[index]]);
  const detail = JSON.stringify([shared?.timezone, shared?.columns]);
  const isOutdated = (index: number): boolean =>
    answers[index]?.reading !== readingOf(index) || (index === shown && answers[index]?.detail !== detail);
  const next = shared && [shown, ...files.keys()].find(isOutdated);
  const reading = readingOf(next ?? 0);

  const preview = useEffectEvent((index: number) =>
    sendReadings(files[index], { ...shared, ...own[index], preview: true }, setSent),
  );
  useEffect(() => {
    if (next === undefined) return;
    let isWanted = true;
    const note = (outcome: FileOutcome): void => {
      if (isWanted) setAnswers((last) => ({ ...last, [next]: { ...outcome, reading, detail } }));
    };
    const timer = setTimeout(() => {
      setSent(0);
      preview(next).then(
        (result) => note({ result }),
        (error: unknown) => note({ failure: failureOf(error) }),
      );
    }, SETTLE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [next, reading, detail]);

  return {
    outcomes: files.map((_file, index) => answers[index]),
    loading: next === undefined ? undefined : files[next],
    sent,
    retry: () => setAnswers({}),
  };
}
