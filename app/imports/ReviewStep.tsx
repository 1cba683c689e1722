import { useState, type ReactNode } from 'react';

import { LeaveGuard } from '@/components/form/FormScreen';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { Button } from '@/components/ui/Button';
import { Card, Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Notice } from '@/components/ui/States';
import { NEAREST_SITE, type ImportResult } from '@/domain/imports/calls';
import { isShape, KINDS } from '@/domain/imports/fields';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useTheme';
import type { PickedFile } from '@/store/platform/files';
import { afterRuleSaved } from '@/store/platform/push';
import { failureOf } from '@/store/server/http';

import { AlertChoices } from './AlertChoices';
import type { StepProps } from './ChooseStep';
import { ColumnChoices } from './ColumnChoices';
import { sendDraft, type Choices, type Draft, type FinishingOptions } from './draft';
import { Outcome } from './Outcome';
import { Questions } from './Questions';
import { reviewStyles, Sending } from './reviewParts';
import { SiteChoices } from './SiteChoices';
import { TemplateChoices } from './TemplateChoices';
import { usePreview } from './usePreview';

const CUT_OFF =
  'The connection was lost, so the import may or may not have landed. It is safe to import again. Devices that did land need new keys, from the Devices list.';

const STILL_RUNNING = 'The import is still running. If you leave, you will not see its result or its keys.';

interface ReviewStepProps extends StepProps {
  file: PickedFile;
  siteId: string | undefined;
  onDone(result: ImportResult): void;
}

export function ReviewStep({ kind, file, siteId, kindChoice, onPick, onDone }: ReviewStepProps): ReactNode {
  const wide = useIsWide();
  const [draft, setDraft] = useState<Draft>({
    kind,
    file,
    choices: { site_id: siteId ?? (isShape(kind) ? NEAREST_SITE : undefined) },
  });
  const choose = (choices: Choices): void =>
    setDraft((last) => ({ ...last, choices: { ...last.choices, ...choices } }));
  const { result, failure, loading, sent } = usePreview(draft);

  const [edited, setEdited] = useState<FinishingOptions>({});
  const edit = (changes: FinishingOptions): void => setEdited({ ...edited, ...changes });
  const finish = { audience: useDefaultPolicy(), ...edited };
  const [atRules, setAtRules] = useState(false);
  const [uploaded, setUploaded] = useState(0);
  const [refusal, setRefusal] = useState<string>();
  const [run, running] = useAction(async () => {
    setUploaded(0);
    setRefusal(undefined);
    try {
      const done = await sendDraft(draft, finish, setUploaded);
      onDone(done);
      if (done.also_created.rules) void afterRuleSaved(finish.audience);
    } catch (error) {
      const { status, message } = failureOf(error);
      setRefusal(status === 0 ? CUT_OFF : `Nothing was imported. ${message}`);
    }
  });

  const changes = result ? result.created + result.updated - result.unchanged : 0;
  const templateCounts = result?.preview.template_counts ?? [];
  const rulesAreNext = !atRules && templateCounts.some((count) => count.template_id);
  const retry = failure && failure.code !== 'bad_file' && (
    <Button kind="secondary" label="Try again" onPress={() => choose({})} />
  );
  const footer = result && (
    <>
      {failure && (
        <Notice tone="alarm" text={failure.message}>
          {retry}
        </Notice>
      )}
      {!!refusal && <Notice tone="alarm" text={refusal} />}
      {loading && <Sending fraction={sent} then="Updating the preview" />}
      {running && <Sending fraction={uploaded} then="Importing" />}
      <Row style={wide && !atRules && reviewStyles.halfWidth}>
        {atRules && (
          <Button
            kind="secondary"
            label="Preview"
            icon="arrow-left"
            disabled={running}
            onPress={() => setAtRules(false)}
          />
        )}
        <Button
          fill
          label={
            rulesAreNext
              ? 'Next: alert rules'
              : changes > 0
                ? `Import ${countOf(changes, KINDS[kind].noun)}`
                : 'Nothing to import'
          }
          disabled={loading || !!failure || changes === 0}
          busy={running}
          onPress={rulesAreNext ? () => setAtRules(true) : run}
        />
      </Row>
      <LeaveGuard
        active={running || atRules || !!draft.choices.mapping || !!draft.choices.answers}
        message={running ? STILL_RUNNING : 'Nothing has been imported yet.'}
      />
    </>
  );
  if (atRules) {
    return (
      <Screen key="rules" title="Alert rules" footer={footer}>
        <Column style={running && reviewStyles.frozen}>
          <AlertChoices counts={templateCounts} finish={finish} onEdit={edit} />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen broad={!!result} title="Import" footer={footer}>
      <Column gap={wide ? 'xl' : 'm'} style={[wide && reviewStyles.sideBySide, running && reviewStyles.frozen]}>
        <Column fill={wide}>
          {!running && kindChoice}
          <Card flush>
            <ListRow
              icon="file-document-outline"
              title={file.name}
              detail={result && countOf(result.total, result.preview.has_geometry ? 'feature' : 'row')}
              trailing={<Button kind="quiet" label="Change" disabled={running} onPress={onPick} />}
            />
          </Card>
          {result && (
            <Questions noun={KINDS[kind].noun} preview={result.preview} choices={draft.choices} onChoose={choose} />
          )}
          {result && <Outcome kind={kind} result={result} />}
          {!result && loading && <Sending fraction={sent} then="Reading the file" />}
          {!result && failure && (
            <EmptyState tone="alarm" icon="file-alert" title="The file was not read" text={failure.message}>
              {retry || <Button label="Choose another file" onPress={onPick} />}
            </EmptyState>
          )}
        </Column>
        {result && (
          <Column fill={wide}>
            <ColumnChoices kind={kind} result={result} choices={draft.choices} onChoose={choose} />
            <SiteChoices draft={draft} result={result} finish={finish} onChoose={choose} onEdit={edit} />
            {kind === 'devices' && (
              <TemplateChoices preview={result.preview} choices={draft.choices} onChoose={choose} />
            )}
          </Column>
        )}
      </Column>
    </Screen>
  );
}
