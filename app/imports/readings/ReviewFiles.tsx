import { useState, type ReactNode } from 'react';

import { LeaveGuard } from '@/components/form/FormScreen';
import { useDeviceZone } from '@/components/graphs/useSiteZone';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { devicesNamedBy } from '@/domain/loggers/fileNames';
import type { DateOrder } from '@/domain/loggers/times';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useEntity } from '@/hooks/useEstate';
import { useIsWide } from '@/hooks/useTheme';
import type { PickedFile } from '@/store/platform/files';
import { failureOf } from '@/store/server/http';
import { refreshTopics } from '@/store/server/request';

import { reviewStyles, Sending } from '../reviewParts';
import { ColumnList } from './ColumnList';
import { DeviceChoice, FileDeviceChoice } from './DeviceChoice';
import {
  choicesByName,
  hasOpenDates,
  lacksDevice,
  sendReadings,
  type FileChoices,
  type FileOutcome,
  type SharedChoices,
} from './draft';
import { FileList } from './FileList';
import { FileSettings, ZoneChoice } from './FileSettings';
import { FileSummary } from './FileSummary';
import { DateQuestion, UnitQuestions } from './Questions';
import { StationList } from './StationList';
import { useOwnDevices } from './useDeviceOptions';
import { usePreviews } from './usePreviews';

interface ReviewFilesProps {
  files: PickedFile[];
  deviceId: string | undefined;
  onPick(): void;
  onDone(outcomes: FileOutcome[]): void;
}

export function ReviewFiles({ files, deviceId, onPick, onDone }: ReviewFilesProps): ReactNode {
  const devices = useOwnDevices();
  const [named] = useState(() =>
    devicesNamedBy(
      files.map(({ name }) => name),
      devices,
    ),
  );
  const [shared, setShared] = useState<SharedChoices | undefined>(
    deviceId ? { device_id: deviceId } : choicesByName(named),
  );
  const [fileDevices, setFileDevices] = useState(named);
  const [own, setOwn] = useState(files.map((): FileChoices => ({})));
  const [shown, setShown] = useState(0);
  const choose = (choices: SharedChoices): void => setShared({ ...shared, ...choices });
  const replaceOwn = (choices: FileChoices): void =>
    setOwn(own.map((other, index) => (index === shown ? choices : other)));
  const isByFile = !shared?.device_id && files.length > 1;
  const fileChoices = isByFile ? own.map((choices, index) => ({ ...choices, device_id: fileDevices[index] })) : own;
  const { outcomes, loading, sent, retry } = usePreviews(files, shown, shared, fileChoices);
  const { result, failure } = outcomes[shown] ?? {};

  const firstDeviceId = shared?.device_id ?? result?.mapping.stations.find((station) => station.device_id)?.device_id;
  const channels = useEntity('devices', firstDeviceId)?.channels ?? [];
  const timeZone = useDeviceZone(firstDeviceId);
  // Only the file that spans the start of summer time shows that the logger ignores it, but so it does in the others.
  const standardTime = outcomes
    .map((outcome) => outcome?.result?.mapping)
    .find((mapping) => mapping && !mapping.timezone_stated && /^[+-]/.test(mapping.timezone ?? ''))?.timezone;
  if (standardTime && files.length > 1 && shared?.device_id && !shared.timezone && !loading)
    choose({ timezone: standardTime });
  const isSideBySide = useIsWide() && !!result;

  const needsDevice = isByFile && lacksDevice(result) && !result?.mapping.station_column;
  const readable = [...files.keys()].filter((index) => outcomes[index]?.result && !lacksDevice(outcomes[index].result));
  const unanswered = readable.filter((index) => hasOpenDates(outcomes[index]?.result) && !own[index].date_order);
  // Files that are imported together are mostly of one logger, so an answer is given to the others that wait for it.
  function answerDates(order: DateOrder): void {
    const takesIt = (index: number): boolean | undefined =>
      index === shown ||
      (own[index].date_order === own[shown].date_order &&
        outcomes[index]?.result?.preview?.date_choices.some((choice) => choice.order === order));
    setOwn(own.map((choices, index) => (takesIt(index) ? { ...choices, date_order: order } : choices)));
  }

  const [progress, setProgress] = useState({ index: 0, fraction: 0 });
  const [run, running] = useAction(async () => {
    const done = outcomes.map((outcome): FileOutcome => ({ failure: outcome?.failure }));
    for (const index of readable) {
      setProgress({ index, fraction: 0 });
      done[index] = await sendReadings(files[index], { ...shared, ...fileChoices[index] }, (fraction) =>
        setProgress({ index, fraction }),
      ).then(
        (stored) => ({ result: stored }),
        (error: unknown) => ({ failure: failureOf(error) }),
      );
    }
    await refreshTopics();
    onDone(done);
  });

  const isEmpty = !outcomes.some((outcome) => outcome?.result?.from) || (files.length === 1 && result?.accepted === 0);
  const amount = files.length > 1 ? countOf(readable.length, 'file') : countOf(result?.accepted ?? 0, 'reading');
  const footer = shared && (
    <>
      {loading && <Sending fraction={sent} then={`Reading ${loading.name}`} />}
      {running && <Sending fraction={progress.fraction} then={`Importing ${files[progress.index].name}`} />}
      <Row style={isSideBySide && reviewStyles.halfWidth}>
        {unanswered.length > 0 ? (
          <Button
            fill
            label="Choose the dates first"
            disabled={unanswered.includes(shown)}
            onPress={() => setShown(unanswered[0])}
          />
        ) : (
          <Button
            fill
            label={isEmpty ? 'Nothing to import' : `Import ${amount}`}
            disabled={!!loading || isEmpty}
            busy={running}
            onPress={run}
          />
        )}
      </Row>
      <LeaveGuard
        active={running || !!shared.columns || !!shared.stations}
        message={
          running
            ? 'The import is still running. If you leave, you will not see its result.'
            : 'Nothing has been imported yet.'
        }
      />
    </>
  );
  const columnProps = {
    columns: result?.mapping.columns ?? [],
    chosen: shared?.columns,
    onChoose: (columns: SharedChoices['columns']) => choose({ columns }),
  };
  return (
    <Screen broad={isSideBySide} title="Import readings" footer={footer}>
      <Column
        gap={isSideBySide ? 'xl' : 'm'}
        style={[isSideBySide && reviewStyles.sideBySide, running && reviewStyles.frozen]}
      >
        <Column fill={isSideBySide}>
          <DeviceChoice
            chosen={shared}
            named={named}
            onChoose={(id) => setShared({ timezone: shared?.timezone, device_id: id })}
          />
          <FileList
            files={files}
            outcomes={outcomes}
            deviceIds={isByFile ? fileDevices : []}
            unanswered={unanswered}
            timeZone={timeZone}
            shown={shown}
            onShow={setShown}
            onPick={onPick}
          />
          {shared && isByFile && (
            <FileDeviceChoice
              chosen={fileDevices[shown] || result?.mapping.station_column ? fileChoices[shown] : undefined}
              onChoose={(id) => setFileDevices(fileDevices.map((other, index) => (index === shown ? id : other)))}
            />
          )}
          {failure && !loading && (
            <EmptyState
              tone="alarm"
              icon="file-alert"
              title="The file was not read"
              text={failure.details.at(0)?.message ?? failure.message}
            >
              <Button
                kind="secondary"
                label="Try again"
                onPress={() => {
                  replaceOwn({});
                  retry();
                }}
              />
            </EmptyState>
          )}
          {result && !needsDevice && (
            <>
              {hasOpenDates(result) && (
                <DateQuestion result={result} answer={own[shown].date_order} onAnswer={answerDates} />
              )}
              {result.mapping.station_column !== null &&
                (!(shared?.device_id ?? fileChoices[shown].device_id) || result.mapping.stations.length > 1) && (
                  <StationList
                    stations={result.mapping.stations}
                    chosen={shared?.stations}
                    onChoose={(stations) => choose({ stations })}
                  />
                )}
              {!unanswered.includes(shown) && (
                <FileSummary name={files[shown].name} result={result} timeZone={timeZone} />
              )}
              <ZoneChoice
                mapping={result.mapping}
                siteZone={timeZone}
                chosen={shared?.timezone}
                onChoose={(timezone) => choose({ timezone })}
              />
            </>
          )}
        </Column>
        {result && (
          <Column fill={isSideBySide}>
            <UnitQuestions {...columnProps} />
            {columnProps.columns.length > 0 && (
              <ColumnList {...columnProps} unused={result.mapping.unused} channels={channels} timeZone={timeZone} />
            )}
            <FileSettings
              result={result}
              chosen={own[shown]}
              onChoose={(choices) => replaceOwn({ ...own[shown], ...choices })}
            />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
