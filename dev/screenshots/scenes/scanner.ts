import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'scanner-camera', ledger: 'empty', run: ({ navigate }) => navigate('Scanner') },
  {
    name: 'scanner-product-code',
    ledger: 'empty',
    async run({ page, navigate, press, t }) {
      await navigate('Scanner');
      await press(t('scanner.torchOn'));
      await page.evaluate(() =>
        tallyboxDev.services.scanner.camera?.onBarcode({ type: 'ean13', data: '4901234567894' }),
      );
    },
  },
  {
    name: 'scanner-manual',
    ledger: 'empty',
    async run({ navigate, press, t }) {
      await navigate('Scanner');
      await press(t('scanner.typeInstead'));
    },
  },
  {
    name: 'scanner-denied',
    ledger: 'empty',
    async run({ page, navigate }) {
      await page.evaluate(() => (tallyboxDev.services.scanner.isPermissionGranted = false));
      await navigate('Scanner');
    },
  },
  {
    name: 'scanner-failed',
    ledger: 'empty',
    async run({ page, navigate }) {
      await navigate('Scanner');
      await page.evaluate(() => tallyboxDev.services.scanner.camera?.onError());
    },
  },
];
