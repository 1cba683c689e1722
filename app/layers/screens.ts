import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

declare module '@/constants/screens' {
  interface ScreenParams {
    AddLayer: undefined;
    LayerEditor: { id: string };
  }
}

export const layerScreens: ScreenList = {
  MapLayers: { component: deferred('MapLayersScreen'), path: 'layers' },
  AddLayer: { component: deferred('AddLayerScreen'), path: 'add-layer', role: 'admin' },
  LayerEditor: { component: deferred('LayerEditorScreen'), path: 'layer/:id', role: 'admin' },
};
