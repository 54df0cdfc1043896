// For a liability a balance field holds the amount owed, which is stored negated.
import { negateAmount } from '../../domain/money';

/** Returns the stored balance for the field's unsigned amount and its sign toggle. */
export function toSignedBalance(
  amountMinor: number,
  isNegative: boolean,
  isLiability: boolean,
): number {
  return isNegative === isLiability ? amountMinor : negateAmount(amountMinor);
}

/** Returns the state of the sign toggle for a stored balance. */
export function isShownNegative(balanceMinor: number, isLiability: boolean): boolean {
  return isLiability ? balanceMinor > 0 : balanceMinor < 0;
}
