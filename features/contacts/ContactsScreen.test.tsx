import { screen, waitFor } from '@testing-library/react-native';

import { addContact, addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fill,
  findControl,
  navigate,
  press,
  renderApp,
} from '../../dev/testing/renderApp';
import type { ContactInput } from '../../lib/contacts/contact';
import { getContact, listContacts } from '../../lib/contacts/contactQueries';
import type { Database } from '../../lib/database/database';

async function openContacts(services) {
  await renderApp(services);
  await press('Contacts');
}

async function openDetail(
  overrides: Partial<ContactInput>,
  addOrders?: (database: Database, contactId: string) => Promise<unknown>,
) {
  const { services, database } = await createTestDevice();
  const contactId = (await addContact(database, overrides)).id;
  await addOrders?.(database, contactId);
  await renderApp(services);
  await navigate('ContactDetail', { contactId });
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
    await press('Agents');
    await screen.findByText('No agents yet');
    await press('Sort: Name');
    await press('Amount owed');
    await press('Customers');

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

    await fill('Name or initials', 'zxy');
    await press('Show agents');

    expect(await findControl(/曾小雨/)).toHaveTextContent(/Level 2/);
  });

  it('adds an agent with a level', async () => {
    const { services, database } = await createTestDevice();
    await openContacts(services);
    await press('Agents');
    await press('New agent');

    await fill('Name', ' Wang Fang ');
    await press('3');
    await press('Save agent');

    await screen.findByText('Agent · level 3 prices');
    expect((await listContacts(database)).items).toMatchObject([
      { name: 'Wang Fang', kind: 'agent', agentLevel: 3, phone: null },
    ]);
  });
});

describe('contact editor', () => {
  it('warns of a duplicate name', async () => {
    await openDetail({ name: 'Lin Yue' });
    await navigate('ContactEditor');

    await fill('Name', 'lin yue');

    expect(await screen.findByText('You already have a contact with this name')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await openDetail({});
    await press('Edit');
    await fill('Address', '18 Garden Road');

    await press('Close');
    await press('Keep editing');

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

    await press('Call 138 0000 1024');

    expect(services.links.openedUrls).toEqual(['tel:13800001024']);
  });

  it('copies the address with the name and phone', async () => {
    const { services } = await openDetail({ phone: '13800001024', address: '18 Garden Road' });

    await press('Copy address');

    expect(services.clipboard.text).toBe('Lin Yue, 13800001024, 18 Garden Road');
  });

  it('changes a customer to an agent', async () => {
    const { database, contactId } = await openDetail({ phone: '13800001024' });

    await press('More actions');
    await press('Change to agent');
    await press('Level 4');

    await screen.findByText('Agent · level 4 prices');
    expect(await getContact(database, contactId)).toMatchObject({
      kind: 'agent',
      agentLevel: 4,
      phone: '13800001024',
    });
  });

  it('restores the level when a change to customer is undone', async () => {
    await openDetail({ agentLevel: 2 });
    await press('More actions');
    await press('Change to customer');
    await screen.findByText('Customer');

    await press('Undo');

    expect(await screen.findByText('Agent · level 2 prices')).toBeOnTheScreen();
  });

  it('archives a contact with orders instead of deleting it', async () => {
    const { database, contactId } = await openDetail({}, (database, contactId) =>
      addOrder(database, { contactId }),
    );

    await press('More actions');
    await press('Delete');
    await press('Archive');

    await findControl('Restore');
    expect(await getContact(database, contactId)).toMatchObject({ archived: true });
  });

  it('deletes a contact without orders', async () => {
    const { database, contactId } = await openDetail({});

    await press('More actions');
    await press('Delete');

    await screen.findByText('Lin Yue deleted');
    expect(await getContact(database, contactId)).toBeNull();
  });
});
