export const SAMPLE_CONTACTS = [
  { name: 'آرش', phones: ['0935 000 1122'] },
  { name: 'استاد راد', phones: ['0912 000 1234', '021 0000 5678'], emails: ['rad@example.com'] },
  { name: 'بابا', phones: ['0912 000 3344'] },
  { name: 'پرستو', phones: ['+98 919 000 7788'] },
  { name: 'درمانگاه', phones: ['021 0000 9090'] },
  { name: 'سارا', emails: ['sara@example.com'] },
  { name: 'علی کریمی', phones: ['+۹۸ ۹۱۲-۰۰۰ ۴۳۲۱'] },
  { name: 'مامان', phones: ['0912 000 5566'] },
  { name: 'همسایه' },
  { name: 'Anna Berg', phones: ['+46 70 000 00 00'], emails: ['anna@example.com'] },
].map((contact, index) => ({ id: `contact-${index}`, phones: [], emails: [], ...contact }));
