import { buildCallUrl, buildEmailUrl } from '../../../src/features/contacts/lib/contactUrls.js';

test.each([
  ['+۹۸ ۹۱۲-۰۰۰ ۱۲۳۴', 'tel:+989120001234'],
  ['\u202A(٠٢١) ٠٠٠٠\u202C', 'tel:0210000'],
  ['*140*11#', 'tel:*140*11%23'],
  ['021 0000,12', 'tel:0210000,12'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test.each([
  [' rad@example.com', 'mailto:rad@example.com'],
  ['a@example.com?subject=x&body=y', 'mailto:a@example.com%3Fsubject%3Dx%26body%3Dy'],
])('mails %s as %s', (address, expectedUrl) => {
  expect(buildEmailUrl(address)).toBe(expectedUrl);
});
