// Users whose data puts the screens in their different states.
import { subMonths } from 'date-fns';

import { ApiUser, getToday, setRates } from './api';
import { toDateString } from '../../src/domain/dates';

const MAX_AMOUNT_MINOR = 1_000_000_000_00;
const MAX_BALANCE_MINOR = 1_000_000_000_000_00;

const LONG_NAMES = [
  'Joint savings for the wedding in Da Nang',
  'Tiết kiệm cho đám cưới của em gái ở Huế',
  'माता-पिता के लिए घर का मासिक ख़र्च',
  'مصاريف العائلة الشهرية في الإسكندرية',
  '给父母的每月生活费和医疗保险储蓄账户',
  'Donaudampfschifffahrtsgesellschaftskasse',
];
const CATEGORY_ICONS = ['cart', 'home', 'bus', 'medkit', 'gift', 'school', 'film'];
const CATEGORY_COLORS = ['red', 'blue', 'teal', 'purple', 'pink', 'orange', 'green'];

export function signInDemoUser() {
  return ApiUser.signIn('demo@example.com');
}

function getPastDate(monthCount: number) {
  return toDateString(subMonths(new Date(), monthCount));
}

export async function createSingleCurrencyUser() {
  const user = await ApiUser.create('EUR', null);
  await addFirstExpense(user, 'EUR');
  return user;
}

/** Clears the rates of LKR, which no other test uses. */
export async function createUserWithoutRate() {
  const user = await ApiUser.create('EUR', 'LKR');
  await setRates('LKR', {});
  const source = await addFirstExpense(user, 'EUR');
  const destination = await addFirstExpense(user, 'LKR');
  await user.createTransaction(source, {
    type: 'transfer',
    toAccountId: destination.id,
    amountMinor: 200_00,
    toAmountMinor: 30_000_00,
  });
  return user;
}

async function addFirstExpense(user: ApiUser, currency: string) {
  const account = await user.createAccount({
    name: `${currency} account`,
    currency,
    openingBalanceMinor: 2_400_00,
  });
  const category = await user.createCategory({ name: `Groceries in ${currency}` });
  await user.createTransaction(account, { categoryId: category.id, payeeName: 'Corner market' });
  return account;
}

/** Has the longest names, several scripts, the largest amounts and a negative net worth. */
export async function createStressUser() {
  const user = await ApiUser.signIn(`a.rather.long.address.${Date.now()}@mail.example.com`);
  await user.request('PUT', '/profile', { hostCurrency: 'IDR', homeCurrency: 'VND' });
  const accounts = [];
  for (const [index, name] of LONG_NAMES.entries()) {
    const isLiability = index === 1;
    accounts.push(
      await user.createAccount({
        name,
        type: isLiability ? 'card' : 'savings',
        currency: index % 2 === 0 ? 'IDR' : 'VND',
        isLiability,
        shared: index === 0,
        openingBalanceMinor: isLiability ? -MAX_BALANCE_MINOR : 98_765_432_100_00,
      }),
    );
  }
  const categories = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      user.createCategory({
        name: `${index + 1} ${LONG_NAMES[index % LONG_NAMES.length]}`.slice(0, 40),
        icon: CATEGORY_ICONS[index % CATEGORY_ICONS.length],
        color: CATEGORY_COLORS[index % CATEGORY_COLORS.length],
      }),
    ),
  );
  await addStressTransactions(user, accounts, categories);
  await addStressPlans(user, accounts[0], categories[0]);
  return user;
}

async function addStressTransactions(user: ApiUser, accounts, categories) {
  for (const [index, category] of categories.slice(0, 12).entries()) {
    await user.createTransaction(accounts[index % accounts.length], {
      amountMinor: MAX_AMOUNT_MINOR - index * 71_234_567_00,
      categoryId: category.id,
      payeeName: LONG_NAMES[index % LONG_NAMES.length],
      note: LONG_NAMES.slice(0, 4).join(' '),
      date: getPastDate(index < 9 ? 0 : index - 8),
    });
  }
  await user.createTransaction(accounts[0], { type: 'income', amountMinor: MAX_AMOUNT_MINOR });
  await user.createTransaction(accounts[0], {
    type: 'transfer',
    toAccountId: accounts[3].id,
    amountMinor: 640_000_000_00,
    toAmountMinor: MAX_AMOUNT_MINOR,
    payeeName: LONG_NAMES[0],
  });
}

async function addStressPlans(user: ApiUser, account, category) {
  await user.createRecord('budgets', {
    categoryId: category.id,
    currency: account.currency,
    limitMinor: 75_000_000_00,
  });
  await user.createRecord('loans', {
    name: LONG_NAMES[1],
    currency: account.currency,
    principalMinor: 85_000_000_000_00,
    annualRatePct: '10.75',
    termMonths: 360,
    startDate: getPastDate(1),
    accountId: account.id,
  });
  await user.createRecord('recurring-rules', {
    frequency: 'monthly',
    startDate: getToday(),
    nextDue: getToday(),
    template: {
      type: 'expense',
      accountId: account.id,
      categoryId: category.id,
      amountMinor: MAX_AMOUNT_MINOR,
      payeeName: LONG_NAMES[0],
    },
  });
}
