export const SUPPORTER_PRODUCT_ID = 'supporter';

export interface Entitlement {
  productId: string;
}

export class BillingError extends Error {
  constructor(readonly reason: 'unavailable' | 'refused') {
    super(`The billing request failed: ${reason}`);
  }
}

/** Each method resolves to the user's current entitlements, or rejects with a BillingError. */
export interface Billing {
  getEntitlements(): Promise<Entitlement[]>;
  purchase(productId: string): Promise<Entitlement[]>;
  restore(): Promise<Entitlement[]>;
}
