import { buildTrackingPage, detectCarrier, findCarrier } from './carriers';
import { buildTrackingRequest } from './trackingRequest';

test.each([
  ['SF1234567890123', 'sf'],
  ['YT1234567890123', 'yto'],
  ['JT1234567890123', 'jt'],
  ['JDVA12345678901', 'jd'],
  ['1Z999AA10123456784', 'ups'],
  ['EA123456785CN', 'china-post'],
  ['EJ123456785JP', 'japan-post'],
  ['RR123456785DE', 'post'],
  ['9400111206206406260787', 'usps'],
  ['779017972697', undefined],
])('%s suggests the carrier %s', (trackingNumber, expected) => {
  expect(detectCarrier(trackingNumber)?.code).toBe(expected);
});

test('a carrier is found by the name that a provider reports', () => {
  expect(findCarrier('sf express')?.code).toBe('sf');
});

test('a tracking page escapes the number', () => {
  expect(buildTrackingPage(findCarrier('ups'), 'A&B#$&')).toEqual({
    url: 'https://www.ups.com/track?tracknum=A%26B%23%24%26',
    includesNumber: true,
  });
});

describe('buildTrackingRequest', () => {
  const parcel = {
    trackingNumber: 'sf 1234567890123',
    carrierCode: null,
    recipientPhone: '+86 138-0013-80 42',
  };

  test('sends the last four phone digits to SF Express', () => {
    expect(buildTrackingRequest(parcel)).toEqual({
      trackingNumber: 'SF1234567890123',
      carrierCode: 'sf',
      phoneSuffix: '8042',
    });
  });

  test('a chosen carrier overrides detection and gets no phone digits', () => {
    expect(buildTrackingRequest({ ...parcel, carrierCode: 'zto' })).toEqual({
      trackingNumber: 'SF1234567890123',
      carrierCode: 'zto',
    });
  });

  test('a phone with fewer than four digits is not sent', () => {
    expect(
      buildTrackingRequest({ ...parcel, recipientPhone: 'wx 12' }).phoneSuffix,
    ).toBeUndefined();
  });
});
