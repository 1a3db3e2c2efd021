import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { requestChoice } from '../components/overlays/dialogStore';
import { addOrder } from '../dev/testing/ledger';
import { startOrder } from '../dev/testing/orderEditor';
import { createTestDevice, findControl, pressControl, renderApp } from '../dev/testing/renderApp';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));

async function renderWithOrder() {
  const { services, database } = await createTestDevice();
  await addOrder(database);
  await renderApp(services);
}

test("a dialog's choices do not scroll away with its message", async () => {
  await renderWithOrder();
  await act(
    async () =>
      void requestChoice({ title: 'Sign out?', choices: [{ label: 'Sign out', value: true }] }),
  );
  await findControl('Sign out');
  const scrollView = screen
    .UNSAFE_getAllByType(ScrollView)
    .find((view) => within(view).queryByText('Sign out?'));
  expect(within(scrollView!).queryByText('Sign out')).toBeNull();
});

test('a name in the ranking gets a row of its own', async () => {
  await renderWithOrder();
  await pressControl('Statistics');
  expect(await screen.findByText('Lip balm')).toHaveStyle({ flexBasis: '100%' });
});

test('a chip can grow to the width of a card', async () => {
  await renderWithOrder();
  expect(await findControl(/^Supplier paid/)).toHaveStyle({ maxWidth: 330 });
});

test('the quantity follows the text size', async () => {
  await startOrder();
  expect(await screen.findByLabelText('Quantity of Lip balm')).toHaveProp(
    'maxFontSizeMultiplier',
    2,
  );
});
