import { screen } from '@testing-library/react-native';

import { createTestDevice, findControl, pressControl, renderApp } from '../dev/testing/renderApp';

test('the app opens on the Orders tab', async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeSelected();
});

test('a phone set to Chinese gets the Chinese texts', async () => {
  const { services } = await createTestDevice({ deviceLanguage: 'zh-Hans-CN' });
  await renderApp(services);
  expect(await screen.findByRole('tab', { name: '订单' })).toBeOnTheScreen();
});

test('a ledger that fails to open can be retried', async () => {
  const { services } = await createTestDevice();
  jest.spyOn(services.databases, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(services);
  await pressControl('Retry');
  expect(await findControl('Boxes')).toBeOnTheScreen();
});

test('unreadable preferences and drafts do not keep the ledger closed', async () => {
  const { services } = await createTestDevice();
  jest.spyOn(services.preferences, 'getItem').mockResolvedValue('{"truncated');
  await renderApp(services);
  expect(await findControl('Boxes')).toBeOnTheScreen();
});
