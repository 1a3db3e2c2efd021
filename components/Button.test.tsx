import { screen } from '@testing-library/react-native';

import { colorsByScheme } from '../constants/colors';
import { createTestDevice, findControl, openRoute, renderApp } from '../dev/testing/renderApp';

test('a disabled button is neutral instead of faded, so that its label stays readable', async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  await openRoute('Calculator');
  const { neutral, neutralTint } = colorsByScheme.light;
  const button = await findControl('Apply to product');
  expect(button).toHaveStyle({ opacity: 1, backgroundColor: neutralTint });
  expect(screen.getByText('Apply to product')).toHaveStyle({ color: neutral });
});
