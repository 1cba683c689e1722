import { createView, deleteView, updateView, type SavedView } from '@/domain/map/views';
import { changesBetween } from '@/domain/patches';

import { store } from '../index';
import { submitChange, submitNew, submitRemoval } from '../queue/listed';
import { selectMembership, selectUserId } from '../selectors';
import { newId } from '../writes/ids';
import { recallMap, rememberMap } from './memory';

type ViewChanges = Partial<Omit<SavedView, 'id' | 'owner_id'>>;

const WHOLE_WORLD = { lat: 0, lon: 0, zoom: 1 };

export function currentView(): Pick<SavedView, 'camera' | 'filters' | 'quantity'> {
  const { camera, filters, quantity } = recallMap();
  return { camera: camera ?? WHOLE_WORLD, filters, quantity };
}

export async function saveCurrentView(fields: Pick<SavedView, 'name' | 'shared'>): Promise<void> {
  const state = store.getState();
  const view = { ...currentView(), ...fields, id: newId(), owner_id: selectUserId(state) ?? '' };
  if (selectMembership(state)?.role === 'viewer') rememberMap({ localViews: [...recallMap().localViews, view] });
  else await submitNew(createView, view, `Save the view ${view.name}`);
}

export async function changeView(view: SavedView, body: ViewChanges): Promise<void> {
  const { localViews } = recallMap();
  if (localViews.includes(view))
    rememberMap({ localViews: localViews.map((own) => (own === view ? { ...own, ...body } : own)) });
  else await submitChange(updateView, view.id, changesBetween(view, body), `Change the view ${view.name}`);
}

export async function removeView(view: SavedView): Promise<void> {
  const { localViews } = recallMap();
  if (localViews.includes(view)) rememberMap({ localViews: localViews.filter((own) => own !== view) });
  else await submitRemoval(deleteView, view.id, `Delete the view ${view.name}`);
}
