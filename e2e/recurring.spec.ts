import { getToday } from './support/api';
import { expect, test } from './support/app';
import { addDaysToDate } from '../src/domain/dates';

let account;

test.beforeEach(async ({ user }) => {
  account = await user.createAccount();
});

function getDate(dayOffset) {
  return addDaysToDate(getToday(), dayOffset);
}

function createWeeklyRule(user, startDate, template = {}) {
  return user.createRecord('recurring-rules', {
    frequency: 'weekly',
    startDate,
    nextDue: startDate,
    template: {
      type: 'expense',
      accountId: account.id,
      amountMinor: 300_00,
      payeeName: 'Rent',
      ...template,
    },
  });
}

test('a new rule is offered on Home, and posted only by a tap', async ({ app, user }) => {
  await app.open(user);
  await app.tap('Recurring');
  await app.tap('Add recurring item');
  await app.fill('Amount', '1150');
  await app.fill('Payee', 'Rent');
  await app.save();
  await app.tap('Back');
  expect((await user.sync()).transactions).toEqual([]);

  await app.tap('Post Rent');

  await expect(app.getButton('Post Rent')).toBeHidden();
  await expect
    .poll(async () => (await user.sync()).transactions)
    .toMatchObject([{ amountMinor: 1_150_00, date: getToday() }]);
});

test('missed occurrences are skipped and posted one by one, oldest first', async ({
  app,
  user,
}) => {
  await createWeeklyRule(user, getDate(-14));
  await app.open(user);

  await app.tap('Skip Rent');
  await app.tap('Post Rent');

  await expect(app.getText(/^Due today/)).toBeVisible();
  await expect
    .poll(() => user.sync())
    .toMatchObject({
      transactions: [{ date: getDate(-7) }],
      recurringRules: [{ nextDue: getToday() }],
    });
});

test('a double tap on Post posts one occurrence', async ({ app, user }) => {
  await createWeeklyRule(user, getDate(-21));
  await app.open(user);

  await app.getButton('Post Rent').dblclick({ delay: 50 });

  await expect(app.getButton('Post Rent')).toBeEnabled();
  expect((await user.sync()).transactions).toMatchObject([{ date: getDate(-21) }]);
});

test('posting a transfer between currencies asks for the received amount', async ({
  app,
  user,
}) => {
  const household = await user.createAccount({ name: 'Household', currency: 'PHP' });
  const template = { type: 'transfer', toAccountId: household.id, toAmountMinor: 27_000_00 };
  await createWeeklyRule(user, getToday(), template);
  await app.open(user);

  await app.tap('Post Transfer to Household');
  await expect(app.getField('Amount received')).toHaveValue('30000.00');
  await app.fill('Amount received', '29800');
  await app.save();

  expect(await user.sync()).toMatchObject({
    transactions: [{ toAmountMinor: 29_800_00 }],
    recurringRules: [{ nextDue: getDate(7) }],
  });
});

test('two offline devices that post the same item give one expense', async ({
  app,
  user,
  openSecondDevice,
}) => {
  await createWeeklyRule(user, getToday());
  await app.open(user);
  const devices = [app, await openSecondDevice(user)];
  for (const device of devices) {
    await expect(device.getButton('Post Rent')).toBeVisible();
    await device.goOffline();
    await device.tap('Post Rent');
    await device.openTab('Transactions');
    await expect(device.getButton(/^Rent/)).toContainText('Pending');
  }

  for (const device of devices) await device.goOnline();

  for (const device of devices) {
    await expect(device.getButton(/^Rent/)).not.toContainText('Pending');
  }
  expect(await user.sync()).toMatchObject({
    transactions: [{ amountMinor: 300_00 }],
    recurringRules: [{ nextDue: getDate(7) }],
  });
});

test.describe('an existing rule', () => {
  test.beforeEach(async ({ app, user }) => {
    await createWeeklyRule(user, getDate(-10));
    await app.open(user);
    await app.tap('Recurring');
    await app.tap(/^Rent/);
  });

  test('skips the paused period when it is resumed', async ({ app, user }) => {
    await app.tap('Pause');
    await app.tap('Resume');

    await expect(app.getButton('Pause')).toBeEnabled();
    expect((await user.sync()).recurringRules).toMatchObject([
      { status: 'active', nextDue: getDate(4) },
    ]);
  });

  test('refuses an end date before its start', async ({ app }) => {
    await app.chooseDate('Ends', getDate(-11));
    await app.tap('Save');

    await expect(app.getText('Choose a date on or after the start.')).toBeVisible();
  });

  test('is deleted after a confirmation', async ({ app, user }) => {
    await app.tap('Delete');
    await app.answerDialog('Delete');

    await expect(app.getText('Rent, salary, subscriptions')).toBeVisible();
    await expect.poll(async () => (await user.sync()).recurringRules).toEqual([]);
  });
});

test('a rule that is rescheduled to a date whose posting was deleted posts again', async ({
  app,
  user,
}) => {
  const rule = await createWeeklyRule(user, getToday());
  await app.open(user);
  await app.tap('Post Rent');
  await expect.poll(() => app.readStorage()).not.toContain('/outbox/');
  await expect.poll(async () => (await user.sync()).transactions).toHaveLength(1);
  await user.request('DELETE', `/transactions/${(await user.sync()).transactions[0].id}`);
  for (const startDate of [getDate(30), getToday()]) {
    await user.request('PATCH', `/recurring-rules/${rule.id}`, { startDate, nextDue: startDate });
  }

  await app.tap('Post Rent');

  await expect
    .poll(() => user.sync())
    .toMatchObject({
      transactions: [{ date: getToday() }],
      recurringRules: [{ nextDue: getDate(7) }],
    });
});

test('a rule recreated from a refused edit keeps its next date', async ({ app, user }) => {
  const path = `/recurring-rules/${(await createWeeklyRule(user, getDate(-14))).id}`;
  await user.request('PATCH', path, { nextDue: getDate(7) });
  await app.open(user);
  await app.tap('Recurring');
  await app.tap(/^Rent/);
  await app.goOffline();
  await app.fill('Amount', '320');
  await app.save();
  await user.request('DELETE', path);
  await app.goOnline();

  await app.tap('1 not saved');
  await app.tap('Reopen: Rent');
  await app.save();

  expect((await user.sync()).recurringRules).toMatchObject([{ nextDue: getDate(7) }]);
});
