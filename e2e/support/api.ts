// Arranges and inspects a test's data through the real API.
import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import { toDateString } from '../../src/domain/dates';

export function getToday() {
  return toDateString(new Date());
}

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function requestJson(method, path, body?, token?) {
  const response = await sendRequest(method, path, body, token);
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

function sendRequest(method, path, body?, token?) {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
  return fetch(API_URL + path, { method, headers, body: body && JSON.stringify(body) });
}

/** `ratesByDate` holds units of `currency` for one EUR. */
export async function setRates(currency, ratesByDate) {
  const rates = Object.entries(ratesByDate).map(([rateDate, unitsPerEuro]) => ({
    rateDate,
    unitsPerEuro,
  }));
  await requestJson('PUT', `/dev/rates/${currency}`, { rates });
}

/** Returns the messages sent to `email`, newest first. */
export async function listMail(email) {
  return (await requestJson('GET', `/dev/mail?to=${encodeURIComponent(email)}`)).messages;
}

export async function readEmailCode(email) {
  const [message] = await listMail(email);
  return message.body.match(/\d{6}/)[0];
}

export class ApiUser {
  constructor(
    readonly uid: string,
    readonly email: string,
    readonly token: string,
  ) {}

  /** Starts a session. The user is created, without a profile, if the address is new. */
  static async signIn(email = generateEmail(), deviceName = 'Test phone') {
    const { uid, token } = await requestJson('POST', '/dev/login', { email, deviceName });
    return new ApiUser(uid, email, token);
  }

  static async create(hostCurrency = 'EUR', homeCurrency: string | null = 'PHP') {
    const user = await ApiUser.signIn();
    await user.request('PUT', '/profile', { hostCurrency, homeCurrency });
    return user;
  }

  /** Throws unless the request succeeds. */
  request(method, path, body?) {
    return requestJson(method, path, body, this.token);
  }

  async requestStatus(method, path, body?) {
    return (await sendRequest(method, path, body, this.token)).status;
  }

  sync() {
    return this.request('GET', '/sync');
  }

  createRecord(path, fields) {
    return this.request('PUT', `/${path}/${randomUUID()}`, fields);
  }

  createAccount(fields = {}) {
    return this.createRecord('accounts', {
      name: 'Main account',
      type: 'bank',
      currency: 'EUR',
      ...fields,
    });
  }

  createCategory(fields = {}) {
    return this.createRecord('categories', {
      name: 'Groceries',
      kind: 'expense',
      icon: 'cart',
      color: 'red',
      ...fields,
    });
  }

  createLoan(account, fields = {}) {
    return this.createRecord('loans', {
      name: 'Car loan',
      currency: account.currency,
      principalMinor: 12_000_00,
      annualRatePct: '12',
      termMonths: 12,
      startDate: getToday(),
      accountId: account.id,
      ...fields,
    });
  }

  createTransaction(account, fields = {}) {
    return this.createRecord('transactions', {
      type: 'expense',
      accountId: account.id,
      amountMinor: 12_50,
      date: getToday(),
      ...fields,
    });
  }
}
