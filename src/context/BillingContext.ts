import { createContext } from 'react';

import type { Billing } from '../services/billing';

/** Null if the entry point passed no Billing. The app then has no Plan screen. */
export const BillingContext = createContext<Billing | null>(null);
