import { act, screen } from '@testing-library/react-native';
import { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { createPhone, restoreLatest } from '../../dev/testing/backupPhone';
import { addProduct } from '../../dev/testing/ledger';
import { findControl, pressControl, renderApp } from '../../dev/testing/renderApp';
import { backUpLedger } from '../../services/backup/backUpLedger';
import { runPhotoDownload } from './backupTasks';

test('a thumbnail on screen is loaded again once its photo has been downloaded', async () => {
  const oldPhone = await createPhone();
  const photoKey = await oldPhone.services.photos.save(new Uint8Array([1]), 'jpg');
  await addProduct(oldPhone.database, { name: 'Lip balm', photoKey });
  await backUpLedger(oldPhone);
  const phone = await createPhone({ sharesServerWith: oldPhone });
  await restoreLatest(phone);
  await renderApp(phone.services);
  await pressControl('Products');
  await findControl(/Lip balm/);
  const failedImage = screen.UNSAFE_getByType(Image).instance;

  await act(() => runPhotoDownload({ ...phone, queryClient: new QueryClient() }, 'maintenance'));
  expect(screen.UNSAFE_getByType(Image).instance === failedImage).toBe(false);
});
