export default {
  title: 'Backup and restore',
  backUpNow: 'Back up now',
  done: 'Backed up',
  doneWithoutPhotos_one: 'Backed up, except {{count, number}} photo that is missing or unreadable',
  doneWithoutPhotos_other:
    'Backed up, except {{count, number}} photos that are missing or unreadable',
  lastBackup: 'Last backup',
  lastBackupAt: 'Last backup: {{time}}',
  never: 'Never',
  compare: 'Compare and choose',
  number: '{{value, number}}',
  records: { orders: 'Orders', products: 'Products', contacts: 'Contacts' },
  productCount_one: '{{count, number}} product',
  productCount_other: '{{count, number}} products',
  contactCount_one: '{{count, number}} contact',
  contactCount_other: '{{count, number}} contacts',
  missingPhotos_one:
    '{{count, number}} photo could not be downloaded. Tallybox will try again later.',
  missingPhotos_other:
    '{{count, number}} photos could not be downloaded. Tallybox will try again later.',
  status: {
    signedOut: {
      title: 'Backup is off',
      detail: 'Sign in so that losing this phone does not lose your ledger.',
    },
    expired: {
      title: 'Sign in again',
      detail: 'Your sign-in has expired. The ledger is still on this phone.',
    },
    conflict: {
      title: 'The cloud has another backup',
      detail: 'Backups are paused until you choose which ledger to keep.',
    },
    differentAccount: {
      title: 'Not backed up to this account',
      detail: 'Tap Back up now to start using this account.',
    },
    restorable: {
      title: 'A backup is waiting',
      detail: 'This phone is empty. Restore your ledger from the cloud.',
    },
    empty: { title: 'Nothing to back up yet', detail: 'Add an order, product or contact first.' },
    unbacked: {
      title: 'Changes to back up',
      detail: 'Your latest changes are only on this phone.',
    },
    upToDate: {
      title: 'Everything is backed up',
      detail: 'You can restore your ledger on any phone.',
    },
  },
  automatic: { title: 'Back up automatically', detail: 'After changes, at most once an hour' },
  steps: {
    checking: 'Contacting the server',
    preparing: 'Preparing your ledger',
    uploadingPhotos: 'Uploading photos',
    uploading: 'Uploading your ledger',
    downloading: 'Downloading the backup',
    validating: 'Checking the backup',
    copying: 'Saving a copy for Undo',
    replacing: 'Replacing the ledger',
    downloadingPhotos: 'Downloading photos',
  },
  reminder: {
    overdue: 'Some changes have gone over a week without a backup.',
    expired: 'Backups are paused: your sign-in has expired.',
    conflict: 'Backups are paused: the cloud has another backup.',
    differentAccount: 'Backups are paused: you changed account.',
    backUp: 'Back up',
    review: 'Review',
  },
  differentAccount: {
    title: 'Back up to another account?',
    message:
      'This ledger was last backed up to {{previousEmail}}. Its orders, contacts and photos will now be uploaded to {{email}}.',
    confirm: 'Back up to this account',
  },
  conflict: {
    title: 'Which ledger to keep?',
    message:
      'The cloud holds a backup that this ledger does not include, perhaps from another phone. The two cannot be merged.',
    backedUpAt: 'Backed up: {{time}}',
    editedAt: 'Last edited: {{time}}',
    emptyLedger: 'No records yet',
    cloud: {
      title: 'In the cloud',
      consequence: 'Replaces the ledger on this phone. Undo restore brings it back.',
      action: 'Use the cloud backup',
    },
    phone: {
      title: 'On this phone',
      consequence: 'Becomes the latest backup. The other stays in the backup history for a while.',
      action: 'Keep this phone’s ledger',
    },
    confirmTitle: 'Keep this phone’s ledger?',
    confirmMessage:
      'The latest backup of {{email}} will hold {{phoneOrders}} from this phone instead of {{cloudOrders}} from the cloud. The other backup can be restored for at least the next 9 backups.',
    confirm: 'Back up this phone',
  },
  history: {
    action: 'Restore from a backup',
    detail: 'Choose any date in the backup history',
    title: 'Backup history',
    subtitle: 'Tap a backup to restore it',
    cloud: 'In the cloud',
    backupCount_one: '{{count, number}} backup',
    backupCount_other: '{{count, number}} backups',
    latest: 'Latest',
    retention: 'The newest 10 backups are kept, and the last of each of the past 30 days.',
    copies: 'Saved before a restore',
    copyRetention: 'The last three copies are kept on this phone, with their photos.',
    emptyTitle: 'No backups yet',
    emptyMessage: 'Each backup appears here with its date.',
    goToBackup: 'Go to backup',
    signInTitle: 'Sign in to see your backups',
    signInMessage: 'Use the email address that you backed up with.',
  },
  restore: {
    prompts: {
      restore: 'Restore this backup?',
      undo: 'Go back to this ledger?',
      offer: 'Restore your ledger?',
    },
    replaces_one:
      'It replaces the ledger on this phone ({{count, number}} order). A copy is saved first, so you can undo.',
    replaces_other:
      'It replaces the ledger on this phone ({{count, number}} orders). A copy is saved first, so you can undo.',
    dropsCopy: 'Only three copies are kept, so the oldest ({{time}}) will be deleted.',
    notNow: 'Not now',
    progressTitle: 'Restoring',
    progressMessage: 'Keep Tallybox open. Nothing changes until the last step.',
    photosTitle: 'Your ledger is back',
    photosMessage: 'Only the photos are left.',
    finishLater: 'Finish later',
    done: 'Ledger restored',
  },
  undo: { action: 'Undo restore' },
  failures: {
    restore: 'Not restored; your ledger is unchanged. {{reason}}',
    automaticBackup: 'The automatic backup did not finish. {{reason}}',
  },
  errors: {
    formatTooNew: 'This backup was made by a newer Tallybox. Update the app, then try again.',
    damaged: 'This backup is damaged. Try again, or choose an earlier one.',
    notFound: 'This backup is no longer kept. Choose another one.',
    tooLarge: 'This ledger is larger than the server accepts. Export it to keep a copy.',
  },
};
