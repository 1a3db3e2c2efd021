import { createDeviceServices } from '../../services/deviceServices';
import { applyPendingLedger, type DevLaunch } from './DevApp';
import { getPhoneServerUrl } from './serverUrl';

export async function launchOnPhone(): Promise<DevLaunch> {
  const services = createDeviceServices({ serverUrl: getPhoneServerUrl() });
  await applyPendingLedger(services);
  return { services, isControlVisible: true };
}
