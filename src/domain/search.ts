import type { Ledger } from './ledger';
import { normalizeDigits, parseAmount } from './money';
import type { Transaction } from './records';

export type TransactionPredicate = (transaction: Transaction) => boolean;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Only Latin and Greek letters lose their marks. In other scripts a mark makes another letter. */
const ACCENTED_LETTER = /([a-zα-ω])[\u0300-\u036f]+/g;

/** Returns `text` in a form that compares equal whatever its case and accents. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (!/[^\0-\x7f]/.test(lowerCase)) return lowerCase;
  return normalizeDigits(lowerCase)
    .normalize('NFKD')
    .replace(ACCENTED_LETTER, '$1')
    .normalize('NFC')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]!);
}

type SearchedRecords = Pick<Ledger, 'categories' | 'payees' | 'loans'>;

/** Each word of `query` must match the payee, the loan, the note, the category or an amount. */
export function createSearchPredicate(
  records: SearchedRecords,
  query: string,
): TransactionPredicate {
  const foldedQuery = foldText(query).trim();
  // An amount may be grouped with spaces, as in `1 234,50`.
  const terms = listAmountRanges(foldedQuery).length > 0 ? [foldedQuery] : foldedQuery.split(/\s+/);
  return combinePredicates(terms.map((term) => createTermPredicate(records, term)));
}

/** Returns a predicate that requires all of `predicates`, of which there is at least one. */
export function combinePredicates(predicates: TransactionPredicate[]): TransactionPredicate {
  return predicates.reduce((left, right) => (row) => left(row) && right(row));
}

function createTermPredicate(
  { categories, payees, loans }: SearchedRecords,
  term: string,
): TransactionPredicate {
  const containsTerm = (text: string): boolean => foldText(text).includes(term);
  const payeeIds = collectIds(payees, ({ name }) => containsTerm(name));
  const loanIds = collectIds(loans, ({ name }) => containsTerm(name));
  const namedIds = collectIds(categories, ({ name }) => containsTerm(name));
  const categoryIds = collectIds(
    categories,
    ({ id, parentId }) => namedIds.has(id) || namedIds.has(parentId),
  );
  const ranges = listAmountRanges(term);
  const isInRange = (amountMinor: number | null): boolean =>
    amountMinor !== null && ranges.some(([min, max]) => amountMinor >= min && amountMinor <= max);

  return ({ payeeId, loanId, categoryId, note, amountMinor, toAmountMinor }) =>
    payeeIds.has(payeeId) ||
    loanIds.has(loanId) ||
    categoryIds.has(categoryId) ||
    (note !== '' && containsTerm(note)) ||
    (ranges.length > 0 && (isInRange(amountMinor) || isInRange(toAmountMinor)));
}

/** Decimals that are not typed yet match anything: `45` finds 45.30, and `45,3` finds 45.35. */
function listAmountRanges(term: string): [minMinor: number, maxMinor: number][] {
  const text = term.replace(/^[-+−]/, '');
  const decimalCount = /[.,٫](\d{1,2})$/.exec(text)?.[1]?.length ?? 0;
  const untypedMinor = [99, 9, 0][decimalCount]!;
  return (['.', ','] as const).flatMap((decimalSeparator) => {
    const parsed = parseAmount(text, decimalSeparator);
    return parsed.ok ? [[parsed.amountMinor, parsed.amountMinor + untypedMinor]] : [];
  });
}

function collectIds<Item extends { id: string }>(
  records: ReadonlyMap<string, Item>,
  isMatch: (record: Item) => boolean,
): Set<string | null> {
  return new Set([...records.values()].filter(isMatch).map(({ id }) => id));
}
