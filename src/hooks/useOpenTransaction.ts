import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Transaction } from '../domain/records';

/** Returns a function that opens a transaction's form. It keeps its identity, for memoized rows. */
export function useOpenTransaction(): (transaction: Transaction) => void {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate('TransactionForm', { id }), [navigation]);
}
