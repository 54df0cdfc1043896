import axios, { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { TaskQueue } from '../../src/database/taskQueue';
import type { HeadlessApp } from '../../src/testing/headlessApp';

/** A `delayedRequest` times out on the device, and reaches the server later. */
export type NetworkFault = 'none' | 'lostRequest' | 'lostReply' | 'delayedRequest';

export interface DeliveredWrite {
  method: string;
  recordId: string;
  body: Record<string, unknown>;
  isAccepted: boolean;
}

const sendRequest = getAdapter('http');

/** Carries the requests of every API client created after install(), one at a time. */
export class FaultyNetwork {
  /** In the order in which the server processed them. */
  deliveredWrites: DeliveredWrite[] = [];
  private readonly faultsByHeader = new Map<string, NetworkFault[]>();
  private readonly offlineHeaders = new Set<string>();
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  private readonly deliveries = new TaskQueue();

  install() {
    axios.defaults.adapter = (request) => this.transmit(request);
  }

  /** Applies `faults` to the next requests of `app`, one to each. */
  setFaults(app: HeadlessApp, faults: NetworkFault[]) {
    this.faultsByHeader.set(getAuthorization(app), [...faults]);
  }

  setOffline(app: HeadlessApp, isOffline: boolean) {
    if (isOffline) this.offlineHeaders.add(getAuthorization(app));
    else this.offlineHeaders.delete(getAuthorization(app));
  }

  async deliverDelayedRequests() {
    await Promise.allSettled(
      this.delayedRequests.splice(0).map((request) => this.deliver(request)),
    );
  }

  private async transmit(request: InternalAxiosRequestConfig) {
    const header = String(request.headers.Authorization);
    const isOffline = this.offlineHeaders.has(header);
    const fault = isOffline ? 'lostRequest' : (this.faultsByHeader.get(header)?.shift() ?? 'none');
    if (fault === 'none') return this.deliver(request);
    if (fault === 'lostReply') await Promise.allSettled([this.deliver(request)]);
    if (fault === 'delayedRequest') this.delayedRequests.push(request);
    throw new AxiosError(`Injected fault: ${fault}`);
  }

  private deliver(request: InternalAxiosRequestConfig) {
    return this.deliveries.run(async () => {
      const reply = sendRequest(request);
      const [{ status }] = await Promise.allSettled([reply]);
      const { method, url, data } = request;
      const body = JSON.parse(data ?? '{}');
      const recordId = body.id ?? url.split('/').at(-1);
      const isAccepted = status === 'fulfilled';
      if (method !== 'get') this.deliveredWrites.push({ method, recordId, body, isAccepted });
      return reply;
    });
  }
}

function getAuthorization(app: HeadlessApp) {
  return `Bearer ${app.session.credentials.token}`;
}
