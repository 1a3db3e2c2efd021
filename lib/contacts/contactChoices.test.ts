import { addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { PAGE_SIZE } from '../database/page';
import { listContactChoices } from './contactChoices';

describe('listContactChoices', () => {
  it('starts with the contact of the last order', async () => {
    const database = await createTestDatabase();
    const recentContact = await addContact(database, { name: 'Zhao Min' });
    await addContact(database, { name: 'Chen Jing' });
    await addOrder(database, { contactId: recentContact.id });

    const { items } = await listContactChoices(database, '', null);

    expect(items.map(({ name }) => name)).toEqual(['Zhao Min', 'Chen Jing']);
  });

  it('lists every contact once across pages', async () => {
    const database = await createTestDatabase();
    const names = Array.from({ length: PAGE_SIZE + 12 }, (_, index) => `Customer ${100 + index}`);
    for (const name of names) await addContact(database, { name });

    const firstPage = await listContactChoices(database, '', null);
    const secondPage = await listContactChoices(database, '', firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name).sort()).toEqual(names);
  });
});
