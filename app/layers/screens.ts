import type { ScreenList } from '../navigation/screenList';
import { AddLayerScreen } from './AddLayerScreen';
import { LayerEditorScreen } from './LayerEditorScreen';
import { MapLayersScreen } from './MapLayersScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    AddLayer: undefined;
    LayerEditor: { id: string };
  }
}

export const layerScreens: ScreenList = {
  MapLayers: { component: MapLayersScreen, path: 'layers' },
  AddLayer: { component: AddLayerScreen, path: 'add-layer', role: 'admin' },
  LayerEditor: { component: LayerEditorScreen, path: 'layer/:id', role: 'admin' },
};
