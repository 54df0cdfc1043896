import { getToday, setRates } from './api';

/**
 * Gives the tests constant rates: 1 EUR is 100 PHP and 4 AED. INR keeps the sample history that the
 * demo uses. A test that needs other rates sets them on a currency that no other test uses.
 */
export default async function setConstantRates() {
  await setRates('PHP', { '2020-01-01': '100', [getToday()]: '100' });
  await setRates('AED', { '2020-01-01': '4', [getToday()]: '4' });
}
