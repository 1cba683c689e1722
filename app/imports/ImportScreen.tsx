import { useState, type ReactNode } from 'react';

import { Segmented } from '@/components/ui/Choices';
import type { ImportResult } from '@/domain/imports/calls';
import { KIND_NAMES, type Kind } from '@/domain/imports/fields';
import { MAX_FILE_BYTES } from '@/domain/imports/limits';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { pickFile, type PickedFile } from '@/store/platform/files';

import { ChooseStep } from './ChooseStep';
import { DoneStep } from './DoneStep';
import { checkSize, KIND_OPTIONS } from './draft';
import { ReviewStep } from './ReviewStep';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactNode {
  const [kind, setKind] = useState(KIND_NAMES.find((name) => name === params?.kind) ?? 'devices');
  const [picked, setPicked] = useState<{ file: PickedFile; count: number }>();
  const [result, setResult] = useState<ImportResult>();
  const [pick] = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    checkSize(file, MAX_FILE_BYTES);
    setPicked((last) => ({ file, count: (last?.count ?? 0) + 1 }));
  });

  if (result) {
    return (
      <DoneStep
        kind={kind}
        result={result}
        onAnother={(next) => {
          setKind(next);
          setPicked(undefined);
          setResult(undefined);
        }}
      />
    );
  }
  const kindChoice = <Segmented<Kind> label="What to import" options={KIND_OPTIONS} value={kind} onChange={setKind} />;
  if (!picked) return <ChooseStep kind={kind} kindChoice={kindChoice} onPick={pick} />;
  return (
    <ReviewStep
      key={kind + picked.count}
      kind={kind}
      file={picked.file}
      siteId={params?.siteId}
      kindChoice={kindChoice}
      onPick={pick}
      onDone={setResult}
    />
  );
}
