import { BillingError, type Billing, type Entitlement } from '../src/services/billing';

const SLOW_MODE_DELAY_MS = 2000;

/** Change the public fields at any time, such as `twoShores.billing.mode = 'slow'` in a console. */
export class FakeBilling implements Billing {
  /** `failing` rejects every call. `refusing` rejects purchases and restores. */
  mode: 'normal' | 'slow' | 'failing' | 'refusing' = 'normal';
  entitlements: Entitlement[] = [];
  /** Purchases made on another device. */
  restorableEntitlements: Entitlement[] = [];

  async getEntitlements(): Promise<Entitlement[]> {
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_MODE_DELAY_MS));
    }
    if (this.mode === 'failing') throw new BillingError('unavailable');
    return this.entitlements;
  }

  purchase(productId: string): Promise<Entitlement[]> {
    return this.grantEntitlements([{ productId }]);
  }

  restore(): Promise<Entitlement[]> {
    return this.grantEntitlements(this.restorableEntitlements);
  }

  private async grantEntitlements(granted: Entitlement[]): Promise<Entitlement[]> {
    const current = await this.getEntitlements();
    if (this.mode === 'refusing') throw new BillingError('refused');
    const productIds = new Set([...current, ...granted].map(({ productId }) => productId));
    this.entitlements = [...productIds].map((productId) => ({ productId }));
    return this.entitlements;
  }
}
