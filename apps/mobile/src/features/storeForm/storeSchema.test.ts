import { buildStore } from '../../../tests/fixtures';
import { storeSchema } from './storeSchema';
import { buildFormValues } from './storeValues';

function isAccepted(field, value) {
  return storeSchema.safeParse({ ...buildFormValues(buildStore()), [field]: value }).success;
}

it.each([
  ['phone', '02-123-4567'],
  ['phone', '010 1234 5678'],
  ['phone', '0507-1234-5678'],
  ['phone', '1588-0000'],
  ['phone', '+82 2-123-4567'],
  ['phone', '\u202A010-1234-5678\u202C'],
  ['website', 'shop.example.com'],
  ['website', 'https://example.com/가챠'],
  ['tags', 'a,b,c,d,e,f,g,h,i,j, a,'],
])('accepts %s "%s"', (field, value) => {
  expect(isAccepted(field, value)).toBe(true);
});

it.each([
  ['phone', '010-12'],
  ['website', 'JavaScript:void(0)'],
  ['website', 'intent://example'],
  ['name', 'a'],
  ['name', '가'.repeat(41)],
  ['tags', 'a,b,c,d,e,f,g,h,i,j,k'],
  ['tags', 'a'.repeat(21)],
  ['categories', ['capsule_toys', 'figures', 'trading_cards', 'other']],
])('rejects %s "%s"', (field, value) => {
  expect(isAccepted(field, value)).toBe(false);
});
