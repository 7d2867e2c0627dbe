import type { Services } from '../services/types';
import { createAppStore, type AppStore } from '../store/createAppStore';
import { refreshDay } from '../store/today/refreshDay';
import { readActiveDataset } from './readDataset';

/** Loads the stored data and saves every later change. A failed read gives an empty store. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const loaded = await readActiveDataset(services.storage);
  const store = createAppStore(services);
  store.dispatch((_dispatch, _getState, { persistence }) => persistence.start(loaded));
  store.dispatch(refreshDay());
  return store;
}
