import { act, screen, waitFor } from '@testing-library/react-native';

import { addBox, addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { useLockStore } from '../lock/lockStore';

const LABEL_BARCODE = { type: 'code128', data: '420787459400111206206406260787' };
const PRINTED_NUMBER = '9400111206206406260787';

async function openScanner({ isPermissionGranted = true, route = 'OrderEditor' } = {}) {
  const { services, database } = await createTestDevice();
  const parameters =
    route === 'OrderEditor'
      ? { orderId: (await addOrder(database)).id }
      : { boxId: (await addBox(database)).id };
  services.scanner.isPermissionGranted = isPermissionGranted;
  await renderApp(services);
  await openRoute(route, parameters);
  await pressControl('Scan barcode');
  if (isPermissionGranted) await waitFor(() => expect(services.scanner.camera).not.toBeNull());
  return services;
}

async function expectEditorWithNumber(trackingNumber: string) {
  await findControl('Scan barcode');
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue(trackingNumber);
}

test.each(['OrderEditor', 'BoxEditor'])(
  'the first read fills the number once and returns to %s',
  async (route) => {
    const { scanner, haptics } = await openScanner({ route });
    const { camera } = scanner;
    await act(async () => {
      camera?.onBarcode(LABEL_BARCODE);
      camera?.onBarcode({ type: 'code128', data: 'SF1234567890123' });
    });
    await expectEditorWithNumber(PRINTED_NUMBER);
    expect(haptics.events).toEqual(['success']);
  },
);

test.each([
  [{ type: 'ean13', data: '4901234567894' }, /That is a product barcode/],
  [{ type: 'qr', data: 'https://example.com' }, /That code is a web link/],
])('%j is ignored with a hint, and scanning continues', async (barcode, hint) => {
  const { scanner } = await openScanner();
  act(() => scanner.camera?.onBarcode(barcode));
  expect(screen.getByText(hint)).toBeOnTheScreen();
  await act(async () => scanner.camera?.onBarcode(LABEL_BARCODE));
  await expectEditorWithNumber(PRINTED_NUMBER);
});

test('the torch can be switched on', async () => {
  const { scanner } = await openScanner();
  await pressControl('Torch on');
  expect(scanner.camera?.isTorchOn).toBe(true);
});

test('the camera stops in the background', async () => {
  const { scanner, appState } = await openScanner();
  act(() => appState.setState('background'));
  expect(scanner.camera).toBeNull();
});

test('the camera stops under the lock screen', async () => {
  const { scanner } = await openScanner();
  await act(async () => useLockStore.setState({ isLocked: true }));
  expect(scanner.camera).toBeNull();
});

test('denied permission shows a message and a link to the system settings', async () => {
  const services = await openScanner({ isPermissionGranted: false });
  await screen.findByText('Camera access is off');
  await pressControl('Open phone settings');
  expect(services.links.settingsOpenCount).toBe(1);
  expect(services.scanner.camera).toBeNull();
});

test('denied permission leaves manual entry', async () => {
  await openScanner({ isPermissionGranted: false });
  await screen.findByText('Camera access is off');
  await fillField('Tracking number', ' sf 1234 5678 90123');
  await pressControl('Use this number');
  await expectEditorWithNumber('SF1234567890123');
});

test('permission granted in the system settings starts the camera on return', async () => {
  const { scanner, appState } = await openScanner({ isPermissionGranted: false });
  await screen.findByText('Camera access is off');
  act(() => appState.setState('background'));
  scanner.isPermissionGranted = true;
  await act(async () => appState.setState('active'));
  expect(scanner.camera).not.toBeNull();
});

test('a camera that does not start leaves manual entry', async () => {
  const { scanner } = await openScanner();
  act(() => scanner.camera?.onError());
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  expect(await findControl('Use this number')).toBeOnTheScreen();
});

test('a blank manual entry gets a message at the field', async () => {
  await openScanner();
  await pressControl('Type it in');
  await pressControl('Use this number');
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});
