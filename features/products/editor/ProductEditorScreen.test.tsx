import { screen, waitFor } from '@testing-library/react-native';

import { addProduct } from '../../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { ProductInput } from '../../../lib/products/product';
import { listProducts } from '../../../lib/products/productQueries';
import { getSettings } from '../../../lib/settings/settings';
import { PHOTO_DIRECTORY } from '../../../services/photos/photos';

/** Edits a stored product when `overrides` is given, and otherwise starts a new one. */
async function openEditor(overrides?: Partial<ProductInput>, parameterName = 'productId') {
  const { services, database } = await createTestDevice();
  const product = overrides && (await addProduct(database, overrides));
  await renderApp(services);
  await openRoute('ProductEditor', product && { [parameterName]: product.id });

  async function saveProducts() {
    await pressControl('Save product');
    await screen.findByText('Product saved');
    return (await listProducts(database)).items;
  }
  return { services, database, saveProducts };
}

describe('product editor', () => {
  it('saves an empty price as empty and 0 as 0', async () => {
    const { saveProducts } = await openEditor();
    await fillField('Name', 'Sample');
    await fillField('Level 2', '0');

    expect(await saveProducts()).toMatchObject([
      { purchasePrice: null, retailPrice: null, agentPrices: [null, 0, null, null, null, null] },
    ]);
  });

  it('generates initials as the name is typed', async () => {
    await openEditor();

    await fillField('Name', '长款羽绒服');

    expect(screen.getByLabelText('Initials')).toHaveDisplayValue('ckyrf');
  });

  it('keeps edited initials on a rename', async () => {
    const { saveProducts } = await openEditor({});
    await fillField('Initials', 'dhc');

    await fillField('Name', 'Lip cream');

    expect(await saveProducts()).toMatchObject([{ name: 'Lip cream', initials: 'dhc' }]);
  });

  it('returns to generated initials', async () => {
    const { saveProducts } = await openEditor({ customInitials: 'dhc' });

    await pressControl('Use automatic initials');

    expect(await saveProducts()).toMatchObject([{ initials: 'lb', customInitials: null }]);
  });

  it('shows each error at its field and saves nothing', async () => {
    const { database } = await openEditor();
    await fillField('Retail price', '14.999');
    await fillField('Stock note', 'x'.repeat(2001));

    await pressControl('Save product');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
    expect(screen.getByText('Use at most 2 decimals')).toBeOnTheScreen();
    expect(screen.getByText('Use at most 2000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Retail price')).toHaveDisplayValue('14.999');
    expect((await listProducts(database)).items).toEqual([]);
  });

  it('checks the purchase price again when its currency changes', async () => {
    await openEditor({ purchaseCurrency: 'USD', purchasePrice: 1250 });

    await pressControl('Bought in, USD');
    await pressControl(/Japanese Yen/);

    expect(await screen.findByText('JPY amounts have no decimals')).toBeOnTheScreen();
  });

  it('warns of a price below cost and still saves it', async () => {
    const { saveProducts } = await openEditor({});

    await fillField('Level 6', '59.99');

    expect(screen.getByText('Below cost')).toBeOnTheScreen();
    expect((await saveProducts())[0]?.agentPrices[5]).toBe(5999);
  });

  it('warns of a duplicate name and still saves it', async () => {
    const { saveProducts } = await openEditor({}, 'copyFromId');

    await fillField('Name', 'LIP BALM');

    await screen.findByText('You already have a product with this name');
    expect(await saveProducts()).toHaveLength(2);
  });

  it('duplicates a product with its prices', async () => {
    const prices = { retailPrice: 9900, agentPrices: [9000, null, null, null, null, 7000] };
    const { saveProducts } = await openEditor(prices, 'copyFromId');

    expect(await saveProducts()).toMatchObject([
      { name: 'Lip balm', ...prices },
      { name: 'Lip balm (copy)', ...prices },
    ]);
  });

  it('fills the levels that have a percentage, and remembers the percentages', async () => {
    const { database, saveProducts } = await openEditor({
      agentPrices: [null, 7700, null, null, null, null],
    });

    await pressControl('Fill by %');
    await fillField('Level 1', '12.5');
    await pressControl('Fill prices');

    expect((await saveProducts())[0]?.agentPrices).toEqual([8750, 7700, null, null, null, null]);
    expect((await getSettings(database)).levelPercentages[0]).toBe(1250);
  });

  it('keeps what was typed when the write fails', async () => {
    const { database } = await openEditor();
    await database.runExclusive((connection) =>
      connection.execAsync(
        "CREATE TRIGGER fail_insert BEFORE INSERT ON products BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );
    await fillField('Name', 'Sunscreen');

    await pressControl('Save product');

    await screen.findByText(/Could not save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunscreen');
  });
});

describe('product photo', () => {
  it('keeps the saved photo and deletes the one that it replaced before saving', async () => {
    const { services, saveProducts } = await openEditor({});
    await pressControl('Add photo');
    await pressControl('Take a photo');
    await pressControl('Change photo');
    await pressControl('Choose from library');
    await waitFor(async () => expect(await services.files.list(PHOTO_DIRECTORY)).toHaveLength(2));

    const [product] = await saveProducts();

    await waitFor(async () => expect(await services.files.list(PHOTO_DIRECTORY)).toHaveLength(1));
    expect(await services.files.exists(services.photos.getPath(product?.photoKey ?? ''))).toBe(
      true,
    );
  });

  it('offers the system settings when camera access is denied', async () => {
    const { services } = await openEditor();
    services.photos.setPickResult('permissionDenied');
    await pressControl('Add photo');

    await pressControl('Take a photo');
    await pressControl('Open settings');

    expect(services.links.settingsOpenCount).toBe(1);
    expect(await findControl('Add photo')).toBeOnTheScreen();
  });
});
