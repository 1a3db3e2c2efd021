import type { Scene, SceneContext } from '../scene';

async function openNewestOrderContact(
  { openRoute, queryLedger }: SceneContext,
  route: string,
): Promise<void> {
  const [row] = await queryLedger<{ contactId: string }>(
    'SELECT contact_id AS contactId FROM orders WHERE deleted_at IS NULL ORDER BY number DESC LIMIT 1',
  );
  await openRoute(route, row);
}

export const scenes: Scene[] = [
  { name: 'contacts-customers', ledger: 'demo', run: ({ openRoute }) => openRoute('Contacts') },
  {
    name: 'contacts-agents-owing',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Contacts');
      await pressControl(new RegExp(`^${t('contacts.kinds.agent')}$`));
      await pressControl(t('contacts.sortLabel', { sort: '' }));
      await pressControl(t('contacts.sorts.amountOwed'));
    },
  },
  { name: 'contacts-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('Contacts') },
  {
    name: 'contacts-agents-empty',
    ledger: 'empty',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Contacts');
      await pressControl(new RegExp(`^${t('contacts.kinds.agent')}$`));
    },
  },
  {
    name: 'contacts-other-kind',
    ledger: 'demo',
    run: async ({ openRoute, page, queryLedger, t }) => {
      const [agent] = await queryLedger<{ name: string }>(
        "SELECT name FROM contacts WHERE kind = 'agent'",
      );
      await openRoute('Contacts');
      await page
        .getByRole('searchbox', { name: t('contacts.search') })
        .last()
        .fill(agent?.name ?? '');
    },
  },
  ...(['pending', 'error'] as const).map((fault): Scene => ({
    name: `contacts-${fault === 'pending' ? 'loading' : 'error'}`,
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault(fault);
      await openRoute('Contacts');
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
      await context.pressControl(context.t('common.more'));
    },
  },
  {
    name: 'contacts-detail-new',
    ledger: 'empty',
    run: async ({ openRoute, fillField, pressControl, t, language }) => {
      await openRoute('ContactEditor');
      await fillField(t('contacts.editor.name'), language === 'en' ? 'Chen Jing' : '陈静');
      await pressControl(t('contacts.editor.save.customer'));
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
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('ContactEditor');
      await pressControl(t('contacts.editor.save.customer'));
    },
  },
  {
    name: 'contacts-detail-archived',
    ledger: 'demo',
    run: async (context) => {
      await openNewestOrderContact(context, 'ContactDetail');
      await context.pressControl(context.t('common.more'));
      await context.pressControl(context.t('contacts.actions.archiveDescription'));
    },
  },
  {
    name: 'contacts-detail-error',
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault('error');
      await openRoute('ContactDetail', { contactId: 'unreadable' });
    },
  },
  {
    name: 'contacts-picker',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, fillField, t }) => {
      await openRoute('OrderEditor');
      await pressControl(t('orders.editor.chooseCustomer'));
      await fillField(t('contacts.picker.search'), 'L');
    },
  },
];
