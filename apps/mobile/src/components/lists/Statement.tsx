import { formatDay, formatRelativeDay, weekdayName, type Day } from '@pfa/core/calendar';
import type { Transaction, TransactionPage } from '@pfa/core/contracts/transactions';
import { capitalise } from '@pfa/core/text';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { useCalendar } from '../../hooks/useCalendar';
import { AppText, Column, LoadingView, Note, PullToRefresh, QueryView } from '../common';
import { StatementRow } from './StatementRow';

type Pages = UseInfiniteQueryResult<InfiniteData<TransactionPage>>;

interface Entry {
  row: Transaction;
  opensDay: boolean;
  closesDay: boolean;
}

function toEntries(pages: TransactionPage[]): Entry[] {
  return pages
    .flatMap((page) => page.transactions)
    .map((row, index, rows) => ({
      row,
      opensDay: rows[index - 1]?.postedAt !== row.postedAt,
      closesDay: rows[index + 1]?.postedAt !== row.postedAt,
    }));
}

function dayHeading(day: Day, today: Day): string {
  const date = formatDay(day, today);
  const relative = formatRelativeDay(day, today);
  return `${capitalise(relative === date ? weekdayName(day) : relative)}, ${date}`;
}

function DayEntry({ row, opensDay, closesDay, today }: Entry & { today: Day }) {
  const styles = useStyles();
  return (
    <View>
      {opensDay && (
        <AppText variant="label" weight="medium" color="muted" role="heading" style={styles.day}>
          {dayHeading(row.postedAt, today)}
        </AppText>
      )}
      <View style={[styles.row, opensDay && styles.first, closesDay && styles.last]}>
        <StatementRow row={row} />
      </View>
    </View>
  );
}

function MoreRows({ query }: { query: Pages }) {
  const styles = useStyles();
  if (!query.hasNextPage) return null;
  if (!query.isPaused && !query.isError) return <LoadingView />;
  return (
    <View style={styles.above}>
      <Note tone="caution" action={{ label: 'Tentar novamente', onPress: query.fetchNextPage }}>
        As transações mais antigas não puderam ser carregadas.
      </Note>
    </View>
  );
}

/** Paged rows under their days, with only those in view mounted. */
export function Statement({
  query,
  header,
  empty,
}: {
  query: Pages;
  header?: ReactElement;
  empty: ReactElement;
}) {
  const styles = useStyles();
  const { today } = useCalendar();
  const pages = query.data?.pages;
  const entries = useMemo(() => toEntries(pages ?? []), [pages]);

  if (!pages) return <QueryView query={query}>{() => null}</QueryView>;
  return (
    <FlashList
      data={entries}
      keyExtractor={({ row }) => row.id}
      getItemType={({ opensDay }) => String(opensDay)}
      renderItem={({ item }) => <DayEntry {...item} today={today} />}
      ListHeaderComponent={
        <Column gap="md" style={header || query.error ? styles.above : null}>
          <QueryView query={query}>{() => header}</QueryView>
        </Column>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={<MoreRows query={query} />}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      // New rows arrive at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  above: { paddingTop: space.md },
  day: { paddingTop: space.md, paddingBottom: space.sm },
  row: {
    paddingHorizontal: space.ms,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
}));
