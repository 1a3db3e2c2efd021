import { buildContactNameKeys, buildInitials } from './initials';

test.each([
  ['Lip balm', 'lb'],
  ['长款羽绒服', 'ckyrf'],
  ['重庆火锅底料', 'cqhgdl'],
  ['Dior 口红', 'dkh'],
  ['Dior口红999', 'dkh9'],
  ['Éclat crème', 'ec'],
  ['L’Oréal eye-cream', 'lec'],
  ['ＳＫ神仙水', 'ssxs'],
  ['Крем для рук', 'кдр'],
  ['🎁 (gift) box', 'gb'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(buildInitials(name)).toBe(expected);
});

test.each([
  ['曾小雨', 'zxy'],
  ['单芳', 'sf'],
])('the contact %s is read with its surname as %s', (name, expected) => {
  expect(buildContactNameKeys(name).initials).toBe(expected);
});
