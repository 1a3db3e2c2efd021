import account from './account';
import backup from './backup';
import boxes from './boxes';
import calculator from './calculator';
import common from './common';
import contacts from './contacts';
import errors from './errors';
import exportTexts from './export';
import importTexts from './import';
import lock from './lock';
import orders from './orders';
import payments from './payments';
import priceLists from './priceLists';
import products from './products';
import rates from './rates';
import receipts from './receipts';
import recovery from './recovery';
import scanner from './scanner';
import settings from './settings';
import statistics from './statistics';
import tracking from './tracking';

export const en = {
  account,
  backup,
  boxes,
  calculator,
  common,
  contacts,
  errors,
  export: exportTexts,
  import: importTexts,
  lock,
  orders,
  payments,
  priceLists,
  products,
  rates,
  receipts,
  recovery,
  scanner,
  settings,
  statistics,
  tracking,
};
