import { z } from 'zod';

import type { StorageScope } from '../database/storage';
import { TaskQueue } from '../database/taskQueue';
import type { CurrencyPair, DatedRate } from '../domain/rates';
import type { ApiClient, Schemas } from './api/client';

const CACHE_KEY = 'rates';
const MAX_CACHE_AGE_MS = 12 * 60 * 60 * 1000;

const rateCacheSchema = z.object({
  base: z.string(),
  quote: z.string(),
  // Ten years of rates are read at every start, which a schema for each rate would delay.
  rates: z.custom<DatedRate[]>((rates) => Array.isArray(rates) && rates.every(isDatedRate)),
  /** The date from which history was requested. The server may not reach back that far yet. */
  startDate: z.string(),
  fetchedAt: z.number(),
});

export type RateCache = z.infer<typeof rateCacheSchema>;

export interface RateState {
  rateCache: RateCache | null;
  /** The cache was due for a refresh, and the refresh failed. */
  isRateStale: boolean;
}

export interface RateRequirement extends CurrencyPair {
  startDate: string;
}

/** Keeps the rate history of the user's currency pair on the device. */
export class RateService {
  private readonly refreshes = new TaskQueue();

  private constructor(
    private readonly api: ApiClient,
    private readonly scope: StorageScope,
    private readonly onChange: (state: RateState) => void,
    private state: RateState,
  ) {}

  static async open(
    api: ApiClient,
    scope: StorageScope,
    onChange: (state: RateState) => void,
  ): Promise<RateService> {
    const rateCache = (await scope.read(CACHE_KEY, rateCacheSchema)) ?? null;
    return new RateService(api, scope, onChange, { rateCache, isRateStale: false });
  }

  getState(): RateState {
    return this.state;
  }

  /** Downloads rates unless the cache meets `requirement` and is at most 12 hours old. */
  refresh(requirement: RateRequirement): Promise<void> {
    return this.refreshes.run(async () => {
      const { rateCache } = this.state;
      const usableCache = isUsable(rateCache, requirement)
        ? rateCache
        : await this.downloadRates(requirement);
      const isRateStale = usableCache === null;
      if (isRateStale === this.state.isRateStale && (usableCache ?? rateCache) === rateCache) {
        return;
      }
      this.state = { rateCache: usableCache ?? rateCache, isRateStale };
      this.onChange(this.state);
    });
  }

  /** Returns null if the download fails. Rates that cannot be stored are still usable. */
  private async downloadRates(requirement: RateRequirement): Promise<RateCache | null> {
    const rateCache = await fetchRates(this.api, requirement).catch(() => null);
    if (rateCache) await this.scope.write(CACHE_KEY, rateCache).catch(() => undefined);
    return rateCache;
  }
}

function isDatedRate(value: Partial<DatedRate> | null): boolean {
  return typeof value?.rateDate === 'string' && typeof value.rate === 'string';
}

function isUsable(cache: RateCache | null, { base, quote, startDate }: RateRequirement): boolean {
  if (cache?.base !== base || cache.quote !== quote || cache.startDate > startDate) return false;
  const ageMs = Date.now() - cache.fetchedAt;
  return ageMs >= 0 && ageMs <= MAX_CACHE_AGE_MS;
}

/** Downloads the whole history each time, which also picks up days that the server backfilled. */
async function fetchRates(api: ApiClient, requirement: RateRequirement): Promise<RateCache> {
  const { base, quote } = requirement;
  const [{ data: latest }, { data: history }] = await Promise.all([
    api.get<Schemas['LatestRate']>('/rates', { params: { base, quote } }),
    api.get<Schemas['RateHistory']>('/rates/history', { params: requirement }),
  ]);
  const earlierRates = history.rates.filter(({ rateDate }) => rateDate < latest.rateDate);
  const rates = [...earlierRates, { rateDate: latest.rateDate, rate: latest.rate }];
  return { ...requirement, rates, fetchedAt: Date.now() };
}

export async function fetchSupportedCurrencies(
  api: ApiClient,
): Promise<Schemas['CurrencyList']['currencies']> {
  return (await api.get<Schemas['CurrencyList']>('/rates/currencies')).data.currencies;
}
