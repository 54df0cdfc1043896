import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateHeaderRow, formatTotals } from './DateHeaderRow';
import { TransactionRow } from './TransactionRow';
import { describeTransaction, type DescriptionOptions } from './describeTransaction';
import type { Ledger } from '../../domain/ledger';
import type { Transaction } from '../../domain/records';
import {
  isDateHeader,
  listTransactionItems,
  type TransactionFilter,
  type TransactionListItem,
} from '../../domain/transactionList';
import { useScrollProps } from '../../hooks/useScrollProps';
import { spacing } from '../../theme/tokens';

const PAGE_SIZE = 200;

interface TransactionListProps extends DescriptionOptions {
  /** The user's visible ledger, or another owner's, which has no profile. */
  ledger: Ledger;
  /** Defaults to the transactions of `accountId` or `accountIds`, or to all of them. */
  filter?: TransactionFilter;
  /** Scrolls with the rows, and has no gutter. */
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** Without it the rows are read-only. Must keep its identity between renders. */
  onPressTransaction?: (transaction: Transaction) => void;
  /** Runs on pull to refresh, together with the sync. */
  onRefresh?: () => Promise<unknown>;
}

/** Transactions under their date headers, newest first. It is the scrolling content of a Screen. */
export function TransactionList({
  ledger,
  accountId,
  accountIds,
  filter = { accountId, accountIds },
  header,
  empty,
  hiddenAccountLabel,
  onPressTransaction,
  onRefresh,
}: TransactionListProps): ReactElement {
  const [minTransactionCount, setMinTransactionCount] = useState(PAGE_SIZE);
  const data = listTransactionItems(ledger, filter, minTransactionCount);

  // New results start at the top. Mounting a new list for them would not reuse its rows.
  const listRef = useRef<FlashListRef<TransactionListItem>>(null);
  const filterKey = JSON.stringify(filter);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const renderItem = ({ item }: { item: TransactionListItem }): ReactElement => (
    <View style={styles.item}>
      {isDateHeader(item) ? (
        <DateHeaderRow date={item.date} totalsText={formatTotals(item.totals)} />
      ) : (
        <TransactionRow
          transaction={item}
          onPress={onPressTransaction}
          {...describeTransaction(ledger, item, { accountId, accountIds, hiddenAccountLabel })}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={data}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (isDateHeader(item) ? 'header' : 'transaction')}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      onEndReached={() => setMinTransactionCount(data.length + PAGE_SIZE)}
      onEndReachedThreshold={2}
      // By default the list anchors to its first visible row, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...useScrollProps(onRefresh)}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: 6 },
  empty: { paddingTop: spacing.xxl },
});
