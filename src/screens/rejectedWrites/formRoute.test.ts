import { buildFormRoute } from './formRoute';
import { buildLedger, buildPayee } from '../../testing/factories';

const payee = buildPayee({ id: 'payee' });
const target = { collection: 'payees', id: 'payee', fields: { name: 'Bakery' } };
const creation = { ...target, action: 'create' };
const update = { ...target, action: 'update', previous: { name: 'Baker' } };
const presetParams = { preset: { name: 'Bakery' }, rejectedSequence: 7 };

function buildEntry(write, code) {
  return {
    write,
    sequence: 7,
    clientRequestId: 'request',
    resetCount: 0,
    queuedAt: 1,
    rejection: { code },
  };
}

test('a refused edit reopens its record', () => {
  const route = buildFormRoute(
    buildEntry(update, 'payee_exists'),
    buildLedger({ payees: [payee] }),
  );

  expect(route).toEqual({ name: 'PayeeForm', params: { ...presetParams, id: 'payee' } });
});

test.each([creation, update])(
  'a refused $action of a deleted record reopens as a new one',
  (write) => {
    expect(buildFormRoute(buildEntry(write, 'record_deleted'), buildLedger())?.params).toEqual(
      presetParams,
    );
  },
);

test('a refused creation keeps its id', () => {
  const route = buildFormRoute(buildEntry(creation, 'invalid_input'), buildLedger());

  expect(route?.params.identity).toEqual({ recordId: 'payee', clientRequestId: 'request' });
});

test.each([
  [{ ...update, action: 'delete' }, 'conflict'],
  [creation, 'server_restored'],
])('%j refused with %s has no form', (write, code) => {
  expect(buildFormRoute(buildEntry(write, code), buildLedger())).toBeNull();
});
