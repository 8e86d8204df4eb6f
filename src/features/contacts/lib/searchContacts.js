import { createSearchKeyGetter, filterByQuery } from '../../../shared/lib/search.js';
import { normalizePhoneNumber } from './contactUrls.js';

const IRAN_NUMBER_PREFIX = /^(\+98|0098|0)/;

/** An Iranian number is found by both its national and its international form. */
function listNumberForms(phone) {
  const number = normalizePhoneNumber(phone);
  return [number.replace(IRAN_NUMBER_PREFIX, '0'), number.replace(IRAN_NUMBER_PREFIX, '+98')];
}

const getSearchKey = createSearchKeyGetter(({ name, phones, emails }) => [
  name,
  ...phones.flatMap(listNumberForms),
  ...emails,
]);

export function searchContacts(contacts, query) {
  return filterByQuery(contacts, query, getSearchKey);
}
