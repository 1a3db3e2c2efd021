import type { Scene, SceneContext } from '../scene';

async function openNewestOrderContact(
  { navigate, queryLedger }: SceneContext,
  route: string,
): Promise<void> {
  const [row] = await queryLedger<{ contactId: string }>(
    'SELECT contact_id AS contactId FROM orders WHERE deleted_at IS NULL ORDER BY number DESC LIMIT 1',
  );
  await navigate(route, row);
}

export const scenes: Scene[] = [
  { name: 'contacts-customers', ledger: 'demo', run: ({ navigate }) => navigate('Contacts') },
  {
    name: 'contacts-agents-owing',
    ledger: 'demo',
    run: async ({ navigate, press, t }) => {
      await navigate('Contacts');
      await press(new RegExp(`^${t('contacts.kinds.agent')}$`));
      await press(t('contacts.sortLabel', { sort: '' }));
      await press(t('contacts.sorts.amountOwed'));
    },
  },
  { name: 'contacts-empty', ledger: 'empty', run: ({ navigate }) => navigate('Contacts') },
  {
    name: 'contacts-other-kind',
    ledger: 'demo',
    run: async ({ navigate, page, queryLedger, t }) => {
      const [agent] = await queryLedger<{ name: string }>(
        "SELECT name FROM contacts WHERE kind = 'agent'",
      );
      await navigate('Contacts');
      await page
        .getByRole('searchbox', { name: t('contacts.search') })
        .last()
        .fill(agent?.name ?? '');
    },
  },
  ...(['pending', 'error'] as const).map((fault): Scene => ({
    name: `contacts-${fault === 'pending' ? 'loading' : 'error'}`,
    ledger: 'empty',
    run: async ({ navigate, setReadFault }) => {
      await setReadFault(fault);
      await navigate('Contacts');
    },
  })),
  {
    name: 'contacts-detail',
    ledger: 'demo',
    run: (context) => openNewestOrderContact(context, 'ContactDetail'),
  },
  {
    name: 'contacts-detail-menu',
    ledger: 'demo',
    run: async (context) => {
      await openNewestOrderContact(context, 'ContactDetail');
      await context.press(context.t('common.more'));
    },
  },
  {
    name: 'contacts-detail-new',
    ledger: 'empty',
    run: async ({ navigate, fill, press, t, language }) => {
      await navigate('ContactEditor');
      await fill(t('contacts.editor.name'), language === 'en' ? 'Chen Jing' : '陈静');
      await press(t('contacts.editor.save.customer'));
    },
  },
  {
    name: 'contacts-editor',
    ledger: 'demo',
    run: (context) => openNewestOrderContact(context, 'ContactEditor'),
  },
  {
    name: 'contacts-editor-errors',
    ledger: 'empty',
    run: async ({ navigate, press, t }) => {
      await navigate('ContactEditor');
      await press(t('contacts.editor.save.customer'));
    },
  },
  {
    name: 'contacts-detail-archived',
    ledger: 'demo',
    run: async (context) => {
      await openNewestOrderContact(context, 'ContactDetail');
      await context.press(context.t('common.more'));
      await context.press(context.t('contacts.actions.archiveDescription'));
    },
  },
  {
    name: 'contacts-detail-error',
    ledger: 'empty',
    run: async ({ navigate, setReadFault }) => {
      await setReadFault('error');
      await navigate('ContactDetail', { contactId: 'unreadable' });
    },
  },
  {
    name: 'contacts-picker',
    ledger: 'demo',
    run: async ({ navigate, press, fill, t }) => {
      await navigate('OrderEditor');
      await press(t('orders.editor.chooseCustomer'));
      await fill(t('contacts.picker.search'), 'L');
    },
  },
];
