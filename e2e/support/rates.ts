// Changes the rate replies of one page, which leaves the server's shared rate table alone.
import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { getToday } from './api';

function isRateRequest({ origin, pathname }: URL) {
  return origin === API_URL && ['/rates', '/rates/history'].includes(pathname);
}

/** Replies with `rate` for today and no history. Returns a live list of the requested URLs. */
export async function fulfillRates(page: Page, rate: string) {
  const requestUrls: string[] = [];
  await page.route(isRateRequest, async (route) => {
    requestUrls.push(route.request().url());
    const response = await route.fetch();
    const body = await response.json();
    const changes = 'rates' in body ? { rates: [] } : { rate, rateDate: getToday() };
    await route.fulfill({ response, json: { ...body, ...changes } });
  });
  return requestUrls;
}

export async function blockRates(page: Page) {
  await page.route(isRateRequest, (route) => route.abort());
}
