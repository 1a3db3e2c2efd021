import { buildCallUrl } from './phone';

describe('buildCallUrl', () => {
  it.each([
    ['138 0000 1024', 'tel:13800001024'],
    ['+1 (415) 555-0100', 'tel:+14155550100'],
    ['(0571) 8888-1234', 'tel:057188881234'],
    ['１３８００００１０２４', 'tel:13800001024'],
    ['home 13800001024 / work 13900001024', 'tel:13800001024'],
    ['WeChat only', null],
  ])('reads %s as %s', (phoneText, expectedUrl) => {
    expect(buildCallUrl(phoneText)).toBe(expectedUrl);
  });
});
