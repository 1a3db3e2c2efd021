import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'scanner-camera', ledger: 'empty', run: ({ openRoute }) => openRoute('Scanner') },
  {
    name: 'scanner-product-code',
    ledger: 'empty',
    async run({ page, openRoute, pressControl, t }) {
      await openRoute('Scanner');
      await pressControl(t('scanner.torchOn'));
      await page.evaluate(() =>
        tallyboxDev.services.scanner.camera?.onBarcode({ type: 'ean13', data: '4901234567894' }),
      );
    },
  },
  {
    name: 'scanner-manual',
    ledger: 'empty',
    async run({ openRoute, pressControl, t }) {
      await openRoute('Scanner');
      await pressControl(t('scanner.typeInstead'));
    },
  },
  {
    name: 'scanner-denied',
    ledger: 'empty',
    async run({ page, openRoute }) {
      await page.evaluate(() => (tallyboxDev.services.scanner.isPermissionGranted = false));
      await openRoute('Scanner');
    },
  },
  {
    name: 'scanner-failed',
    ledger: 'empty',
    async run({ page, openRoute }) {
      await openRoute('Scanner');
      await page.evaluate(() => tallyboxDev.services.scanner.camera?.onError());
    },
  },
];
