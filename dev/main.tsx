import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { browserServices } from './services/browserServices';

declare global {
  interface Window {
    /** Lets e2e tests inspect a stand-in or make it fail. */
    previewServices: Services;
  }
}

async function startPreview() {
  window.previewServices = browserServices;
  const url = new URL(location.href);
  const stateName = url.searchParams.get('state');
  if (stateName) {
    const { storeSampleState } = await import('./storeSampleState');
    await storeSampleState(stateName, browserServices);
    // A reload keeps the changes instead of storing the sample again.
    url.searchParams.delete('state');
    history.replaceState(null, '', url);
  }
  createRoot(document.getElementById('root')!).render(<App services={browserServices} />);
}

startPreview();
