import { createBrowserServices } from '../browser/browserServices';
import { addCjkFontWeights } from '../browser/cjkFontWeights';
import { keepCoveredScreenLayout } from '../browser/coveredScreenLayout';
import { createDevHandle } from '../browser/devHandle';
import { showShareDialog } from '../browser/shareDialog';
import { applyPendingLedger, type DevLaunch } from './DevApp';
import { getBrowserServerUrl, setBrowserServerUrl } from './serverUrl';

/**
 * With `?manualStart`, the app waits for `tallyboxDev.start()`, so that a script can prepare the
 * ledger first. The dev control and the share dialog, which would cover the app, are then hidden.
 */
export async function launchInBrowser(): Promise<DevLaunch> {
  const parameters = new URLSearchParams(location.search);
  const isManualStart = parameters.has('manualStart');
  const serverUrl = parameters.get('serverUrl');
  if (serverUrl) setBrowserServerUrl(serverUrl);
  history.replaceState(null, '', location.pathname);

  addCjkFontWeights();
  keepCoveredScreenLayout();
  const services = await createBrowserServices(getBrowserServerUrl(), (content) => {
    if (!isManualStart) showShareDialog(content);
  });
  await applyPendingLedger(services);
  await new Promise<void>((start) => {
    globalThis.tallyboxDev = createDevHandle(services, start);
    if (!isManualStart) start();
  });
  return { services, isControlVisible: !isManualStart };
}
