import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { MapHandle } from '@/components/map/MapCanvas';
import { OrgHeader } from '@/components/OrgHeader';
import type { Position } from '@/domain/devices/view';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';
import type { MapTarget } from '@/map/protocol';

import { PushOffNotice } from '../alerts/PushOffNotice';
import { UnheardRulesNotice } from '../alerts/UnheardRulesNotice';
import { BrokenIntegrationsNotice } from '../integrations/BrokenIntegrationsNotice';
import { AttentionList } from './attention/AttentionList';
import { AddHereDialog, type PressedSpot } from './edit/AddHereDialog';
import { MoveBar } from './edit/MoveBar';
import { SketchBar } from './edit/SketchBar';
import { useDrawing } from './edit/useDrawing';
import { useMove } from './edit/useMove';
import { EstateMap } from './EstateMap';
import { CountChips } from './find/CountChips';
import { FilterNotice } from './find/FilterNotice';
import { SearchBar } from './find/SearchBar';
import { SearchResults } from './find/SearchResults';
import { MapButtons } from './MapButtons';
import { MapLayout } from './MapLayout';
import { MapPrompt } from './MapPrompt';
import { Legend } from './measure/Legend';
import { useColouring } from './measure/useColouring';
import { usePinStyle } from './measure/usePinStyle';
import { ReplayBar } from './replay/ReplayBar';
import { ReplayFrame, ReplayHeader } from './replay/ReplayHeader';
import { ReplayList } from './replay/ReplayList';
import { useReplay } from './replay/useReplay';
import { SpotSheet } from './sheets/SpotSheet';
import { TargetSheet } from './sheets/TargetSheet';
import { OverviewProvider } from './OverviewProvider';
import { useBackToClose } from './useBackToClose';
import { FilteringContext, useFiltering } from './useMapFilters';
import { useMapRoute } from './useMapRoute';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactNode {
  const map = useRef<MapHandle>(null);
  const [drawing, params] = useDrawing(route.params);
  const { selected, lastSiteId, select, visit, show, draw } = useMapRoute(params, map);
  const [buttonsHeight, setButtonsHeight] = useState(0);
  const [search, setSearch] = useState('');
  const [spot, setSpot] = useState<MapTarget[]>();
  const [pressed, setPressed] = useState<PressedSpot>();
  const [replay, startReplay] = useReplay();
  const [move, startMove] = useMove(selected);
  const filtering = useFiltering(map, replay);
  const colouring = useColouring(replay, filtering.filters);
  const pinStyle = usePinStyle(replay, colouring?.unmarked !== undefined);
  const isAdmin = useHasRole('admin');
  const hasSites = useEstate('sites').sites.size > 0;
  const editing = Boolean(drawing ?? move);
  const browsing = hasSites && !editing && !replay;

  function tap(target: MapTarget | null, position?: Position): void {
    if (move) return void (position && target?.id !== selected?.id && move.to(position));
    setSpot(undefined);
    if (target?.kind === 'site') visit(target);
    else select(target);
  }
  const showFound = useCallback(
    (target: MapTarget) => {
      Keyboard.dismiss();
      setSearch('');
      setSpot(undefined);
      show(target);
    },
    [show],
  );
  const closeSheet = selected || spot ? () => tap(null) : undefined;
  useBackToClose(search ? () => setSearch('') : (replay?.stop ?? move?.finish ?? drawing?.undo ?? closeSheet));

  const sheet = selected ? (
    <TargetSheet
      key={selected.id}
      target={selected}
      onShow={show}
      onMove={startMove}
      onDraw={draw}
      onClose={() => select(null)}
    />
  ) : (
    spot && <SpotSheet targets={spot} onPick={select} onClose={() => setSpot(undefined)} />
  );
  const bar =
    (drawing && <SketchBar drawing={drawing} onEnd={select} />) ??
    (move && <MoveBar move={move} />) ??
    (replay && <ReplayBar replay={replay} spot={spot} selected={selected} onShow={visit} />);

  return (
    <FilteringContext value={filtering}>
      <OverviewProvider statusReader={replay?.statusReader}>
        <MapLayout
          header={replay ? <ReplayHeader replay={replay} /> : <OrgHeader />}
          search={browsing && <SearchBar value={search} onChange={setSearch} />}
          summary={
            hasSites && (
              <>
                {(browsing || replay?.history) && <CountChips />}
                <FilterNotice />
                {/* Hidden rather than removed, so that once closed it stays closed. */}
                <View style={!browsing && { display: 'none' }}>
                  <BrokenIntegrationsNotice />
                  <UnheardRulesNotice />
                  <PushOffNotice />
                </View>
              </>
            )
          }
          results={browsing && !!search.trim() && <SearchResults search={search} onPick={showFound} />}
          list={
            hasSites &&
            (replay ? (
              <ReplayList replay={replay} spot={spot} onShow={visit} />
            ) : (
              !editing && <AttentionList onShow={show} />
            ))
          }
          sheet={browsing && sheet}
          buttons={
            hasSites && (
              <MapButtons
                map={map}
                siteId={lastSiteId}
                onReplay={browsing ? startReplay : undefined}
                onHeight={setButtonsHeight}
              />
            )
          }
          legend={colouring && <Legend colouring={colouring} />}
          bar={hasSites ? bar : <MapPrompt />}
          frame={replay && <ReplayFrame replay={replay} />}
          map={(insets) => (
            <EstateMap
              map={map}
              insets={insets}
              buttonsHeight={buttonsHeight}
              pinStyle={pinStyle}
              past={replay?.statusReader}
              scale={colouring?.scale}
              selected={selected}
              movable={move !== undefined}
              marker={pressed?.position}
              sketch={drawing?.sketch}
              onTap={tap}
              onList={(targets) => !editing && (select(null), setSpot(targets))}
              onLongPress={(position, siteId) => isAdmin && !editing && !replay && setPressed({ position, siteId })}
              onMove={(_target, position) => move?.to(position)}
              onSketch={drawing?.change}
            />
          )}
        />
        {pressed && <AddHereDialog {...pressed} onDraw={draw} onClose={() => setPressed(undefined)} />}
      </OverviewProvider>
    </FilteringContext>
  );
}
