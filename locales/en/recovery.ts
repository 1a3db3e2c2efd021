export default {
  updateTitle: 'Tallybox needs an update',
  title: 'The ledger file is damaged',
  message: 'Tallybox cannot read it. Do not uninstall the app: that would delete the file.',
  heading: 'If it still will not open',
  partialTitle: 'Part of the ledger is damaged',
  partialMessage:
    'Export or note down what you entered since your last backup.\n\nThen start with an empty ledger and restore that backup. The damaged file stays on this phone.',
  explanation:
    'Start with an empty ledger, then restore your cloud backup if you have one. The damaged file stays on this phone, and no backup is changed.',
  startEmpty: 'Start with an empty ledger',
  notNow: 'Not now',
  failed: 'The damaged file could not be moved. Free up some space, then try again.',
  reason: 'The ledger on this phone is damaged.',
  files: {
    title: 'Damaged ledger',
    detail:
      'Tallybox cannot open these files, but a data recovery service may. They hold your customers’ details, so share them with care.',
    delete: 'Delete damaged files',
    deleteTitle: 'Delete the damaged files?',
    deleteMessage: 'Anything that is only in them is lost for good. Your current ledger stays.',
  },
};
