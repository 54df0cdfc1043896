import { pickChangedValues, toDraftValues } from './draftValues';

const TODAY = '2027-01-15';
const pristineValues = { amount: '', accountId: 'bank', date: TODAY, receipt: null };

test('pickChangedValues compares nested values by content', () => {
  const changedValues = pickChangedValues(
    { note: 'Lunch', receipt: { receiptId: 'photo' } },
    { note: '', receipt: { receiptId: 'photo' } },
  );

  expect(changedValues).toEqual({ note: 'Lunch' });
});

test('an untouched form has no draft', () => {
  expect(toDraftValues({ ...pristineValues }, pristineValues, TODAY)).toBeNull();
});

test('a draft keeps the default account and omits the default date', () => {
  expect(toDraftValues({ ...pristineValues, amount: '45.3' }, pristineValues, TODAY)).toEqual({
    amount: '45.3',
    accountId: 'bank',
    receipt: null,
  });
});

test.each([
  [TODAY, '2027-01-14'],
  ['2027-01-14', TODAY],
])('a draft keeps a date that was changed from %s to %s', (pristineDate, date) => {
  expect(toDraftValues({ date }, { date: pristineDate }, TODAY)).toEqual({ date });
});
