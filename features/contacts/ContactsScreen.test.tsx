import { screen, waitFor } from '@testing-library/react-native';

import { addContact, addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import type { ContactInput } from '../../lib/contacts/contact';
import { getContact, listContacts } from '../../lib/contacts/contactQueries';
import type { Database } from '../../lib/database/database';

async function openContacts(services) {
  await renderApp(services);
  await pressControl('Contacts');
}

async function openDetail(
  overrides: Partial<ContactInput>,
  addOrders?: (database: Database, contactId: string) => Promise<unknown>,
) {
  const { services, database } = await createTestDevice();
  const contactId = (await addContact(database, overrides)).id;
  await addOrders?.(database, contactId);
  await renderApp(services);
  await openRoute('ContactDetail', { contactId });
  await screen.findAllByText(addOrders ? /Lip balm/ : 'Their orders will appear here.');
  return { services, database, contactId };
}

describe('Contacts tab', () => {
  it('sorts by the amount owed', async () => {
    const { services, database } = await createTestDevice();
    await addOrder(database, {
      contactId: (await addContact(database, { name: 'Chen Jing' })).id,
      paid: true,
    });
    await addOrder(database, { contactId: (await addContact(database, { name: 'Zhao Min' })).id });
    await openContacts(services);

    // FlashList reorders mounted rows by position only, so the sort is chosen while none is shown.
    await pressControl('Agents');
    await screen.findByText('No agents yet');
    await pressControl('Sort: Name');
    await pressControl('Amount owed');
    await pressControl('Customers');

    await waitFor(() => {
      const [firstRow, secondRow] = screen.getAllByRole('button', { name: /1 order/ });
      expect(firstRow).toHaveTextContent(/Zhao Min.*¥100\.00.*Owes/);
      expect(secondRow).toHaveTextContent(/Chen Jing.*Settled/);
    });
  });

  it('points to the agents when only an agent matches the search', async () => {
    const { services, database } = await createTestDevice();
    await addContact(database, { name: '曾小雨', agentLevel: 2 });
    await openContacts(services);

    await fillField('Name or initials', 'zxy');
    await pressControl('Show agents');

    expect(await findControl(/曾小雨/)).toHaveTextContent(/Level 2/);
  });

  it('adds an agent with a level', async () => {
    const { services, database } = await createTestDevice();
    await openContacts(services);
    await pressControl('Agents');
    await pressControl('New agent');

    await fillField('Name', ' Wang Fang ');
    await pressControl('3');
    await pressControl('Save agent');

    await screen.findByText('Agent · level 3 prices');
    expect((await listContacts(database)).items).toMatchObject([
      { name: 'Wang Fang', kind: 'agent', agentLevel: 3, phone: null },
    ]);
  });
});

describe('contact editor', () => {
  it('warns of a duplicate name', async () => {
    await openDetail({ name: 'Lin Yue' });
    await openRoute('ContactEditor');

    await fillField('Name', 'lin yue');

    expect(await screen.findByText('You already have a contact with this name')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await openDetail({});
    await pressControl('Edit');
    await fillField('Address', '18 Garden Road');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('18 Garden Road');
  });
});

describe('contact detail', () => {
  it('never adds totals of different currencies', async () => {
    await openDetail({}, async (database, contactId) => {
      await addOrder(database, { contactId });
      await addOrder(database, { contactId, saleCurrency: 'USD', paid: true });
    });

    expect(await screen.findByText('1 order · ¥0.00 paid')).toBeOnTheScreen();
    expect(screen.getByText('1 order · US$100.00 paid')).toBeOnTheScreen();
  });

  it('offers no payment when nothing is due', async () => {
    await openDetail({}, (database, contactId) => addOrder(database, { contactId, paid: true }));

    await findControl(/Statement/);

    expect(screen.queryByText('Receive payment')).toBeNull();
  });

  it('calls the phone number', async () => {
    const { services } = await openDetail({ phone: '138 0000 1024' });

    await pressControl('Call 138 0000 1024');

    expect(services.links.openedUrls).toEqual(['tel:13800001024']);
  });

  it('copies the address with the name and phone', async () => {
    const { services } = await openDetail({ phone: '13800001024', address: '18 Garden Road' });

    await pressControl('Copy address');

    expect(services.clipboard.text).toBe('Lin Yue, 13800001024, 18 Garden Road');
  });

  it('changes a customer to an agent', async () => {
    const { database, contactId } = await openDetail({ phone: '13800001024' });

    await pressControl('More actions');
    await pressControl('Change to agent');
    await pressControl('Level 4');

    await screen.findByText('Agent · level 4 prices');
    expect(await getContact(database, contactId)).toMatchObject({
      kind: 'agent',
      agentLevel: 4,
      phone: '13800001024',
    });
  });

  it('restores the level when a change to customer is undone', async () => {
    await openDetail({ agentLevel: 2 });
    await pressControl('More actions');
    await pressControl('Change to customer');
    await screen.findByText('Customer');

    await pressControl('Undo');

    expect(await screen.findByText('Agent · level 2 prices')).toBeOnTheScreen();
  });

  it('archives a contact with orders instead of deleting it', async () => {
    const { database, contactId } = await openDetail({}, (database, contactId) =>
      addOrder(database, { contactId }),
    );

    await pressControl('More actions');
    await pressControl('Delete');
    await pressControl('Archive');

    await findControl('Restore');
    expect(await getContact(database, contactId)).toMatchObject({ archived: true });
  });

  it('deletes a contact without orders', async () => {
    const { database, contactId } = await openDetail({});

    await pressControl('More actions');
    await pressControl('Delete');

    await screen.findByText('Lin Yue deleted');
    expect(await getContact(database, contactId)).toBeNull();
  });
});
