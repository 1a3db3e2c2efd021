import type { Scene, SceneContext } from '../scene';

async function openReceipt(
  { openRoute, queryLedger }: SceneContext,
  condition = 'true',
): Promise<void> {
  const [order] = await queryLedger<{ id: string }>(
    `SELECT id FROM orders WHERE deleted_at IS NULL AND ${condition} ORDER BY number DESC LIMIT 1`,
  );
  await openRoute('Receipt', { orderId: order?.id });
}

async function openStatement(
  { openRoute, queryLedger }: SceneContext,
  ordering: string,
): Promise<void> {
  const [contact] = await queryLedger<{ id: string }>(
    `SELECT id FROM contacts ORDER BY ${ordering} LIMIT 1`,
  );
  await openRoute('Statement', { contactId: contact?.id });
}

/** Stores a pattern that looks like a QR code and encodes nothing. */
async function addQrPicture({ page, queryLedger, restartApp }: SceneContext): Promise<void> {
  const photoKey = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(464, 464);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.scale(16, 16);
    const squares: [string, number, number, number][] = [['white', 0, 0, 29]];
    for (let index = 0; index < 625; index += 1) {
      if (Math.sin(index * index) > 0)
        squares.push(['black', 2 + (index % 25), 2 + Math.floor(index / 25), 1]);
    }
    for (const [x, y] of [
      [1, 1],
      [19, 1],
      [1, 19],
    ] as const) {
      for (const inset of [0, 1, 2, 3])
        squares.push([inset % 2 ? 'black' : 'white', x + inset, y + inset, 9 - 2 * inset]);
    }
    for (const [color, x, y, size] of squares) {
      context.fillStyle = color;
      context.fillRect(x, y, size, size);
    }
    const bytes = new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    return tallyboxDev.services.photos.save(bytes, 'png');
  });
  await queryLedger('UPDATE ledger_settings SET payment_qr_photo_key = ?', [photoKey]);
  await restartApp();
}

/** Covers the app with the file that the share sheet received. */
async function showSharedImage({ page }: SceneContext): Promise<void> {
  await page.waitForFunction(() => tallyboxDev.services.sharing.sharedFiles.length > 0);
  await page.evaluate(async () => {
    const parts = tallyboxDev.services.sharing.sharedFiles.map((file) => file.bytes.slice());
    const image = new Image();
    image.src = URL.createObjectURL(new Blob(parts));
    image.style.cssText =
      'position:fixed;inset:0;width:100%;height:100%;object-fit:contain;background:gray';
    await image.decode();
    document.body.append(image);
  });
}

function buildFaultScene(name: string, fault: 'pending' | 'error'): Scene {
  return {
    name,
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault(fault);
      await openRoute('Receipt', { orderId: 'unknown' });
    },
  };
}

export const scenes: Scene[] = [
  { name: 'receipt-part-paid', ledger: 'demo', run: openReceipt },
  {
    name: 'receipt-paid-without-shop',
    ledger: 'demo',
    run: async (context) => {
      await context.queryLedger(
        'UPDATE ledger_settings SET shop_name = NULL, payment_instructions = NULL, payment_qr_photo_key = NULL',
      );
      await openReceipt(context, 'paid');
    },
  },
  {
    name: 'receipt-shared-image',
    ledger: 'demo',
    height: 1000,
    run: async (context) => {
      await addQrPicture(context);
      await openReceipt(context);
      await context.pressControl(context.t('receipts.shareImage'));
      await showSharedImage(context);
    },
  },
  {
    name: 'receipt-missing',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('Receipt', { orderId: 'unknown' }),
  },
  buildFaultScene('receipt-loading', 'pending'),
  buildFaultScene('receipt-error', 'error'),
  {
    name: 'receipt-statement',
    ledger: 'demo',
    height: 1000,
    run: (context) => openStatement(context, 'sort_balance DESC'),
  },
  {
    name: 'receipt-statement-settled',
    ledger: 'demo',
    run: (context) => openStatement(context, 'abs(sort_balance)'),
  },
  { name: 'receipt-shop-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('ShopDetails') },
  {
    name: 'receipt-shop',
    ledger: 'demo',
    run: async (context) => {
      await addQrPicture(context);
      await context.openRoute('ShopDetails');
    },
  },
];
