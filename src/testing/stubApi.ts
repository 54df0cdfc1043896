import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { LedgerRecords } from './factories';
import { HeadlessApp } from './headlessApp';
import { COLLECTIONS } from '../domain/records';

export const CREDENTIALS = { uid: 'owner', email: 'owner@example.com', token: 'owner-token' };
export const FIRST_CURSOR = '2027-01-10T10:00:00.000000Z';
export const SECOND_CURSOR = '2027-01-10T11:00:00.000000Z';

/** A null `status` means that no reply arrives. */
export interface Reply {
  status: number | null;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface Request {
  /** Such as `PUT /accounts/1`. */
  line: string;
  body: Record<string, unknown>;
  params: Record<string, string>;
}

type Handler = (request: Request) => Reply | Promise<Reply>;

export const NO_REPLY: Reply = { status: null };

export function buildErrorReply(status: number, code: string, headers = {}): Reply {
  return { status, data: { code, message: code }, headers };
}

/** A record's `updatedAt` is FIRST_CURSOR unless it has its own. */
export function buildPage(records: LedgerRecords = {}, fields: object = {}): Reply {
  const toRow = (record) => ({
    updatedAt: FIRST_CURSOR,
    ...record,
    createdAt: new Date(record.createdAt).toISOString(),
  });
  const rows = Object.fromEntries(
    COLLECTIONS.map((name) => [name, (records[name] ?? []).map(toRow)]),
  );
  const defaults = { tombstones: [], nextCursor: FIRST_CURSOR, hasMore: false, resetCount: 0 };
  return {
    status: 200,
    data: { profile: records.profile ?? null, ...rows, ...defaults, ...fields },
  };
}

/** Answers every API client created after it. By default it accepts writes, and has no changes. */
export class StubApi {
  requests: Request[] = [];
  /** Replies for the next downloads, which take precedence over `handleDownload`. */
  pages: Reply[] = [];
  handleDownload: Handler = ({ params }) =>
    buildPage({}, { nextCursor: params.since ?? FIRST_CURSOR });
  handleWrite: Handler = () => ({ status: 200 });
  handleRates: Handler = () => NO_REPLY;
  /** Answers the requests for family links and shared records, which `requests` omits. */
  handleFamily: Handler = () => ({
    status: 200,
    data: { members: [], invitations: [], owners: [] },
  });

  constructor() {
    axios.defaults.adapter = (config) => this.respond(config);
  }

  get lines() {
    return this.requests.map(({ line }) => line);
  }

  get writes() {
    return this.requests.filter(({ line }) => !line.startsWith('GET'));
  }

  private async respond(config: InternalAxiosRequestConfig) {
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      config.data instanceof FormData
        ? Object.fromEntries(config.data as never)
        : JSON.parse(config.data ?? '{}');
    const request = { line, body, params: config.params };
    const isFamilyRequest = /^\/(family|shared)/.test(config.url);
    if (!isFamilyRequest) this.requests.push(request);
    const reply = await (isFamilyRequest ? this.handleFamily(request) : this.findReply(request));
    const response = { headers: {}, ...reply, config };
    if (response.status === null) throw new AxiosError('Network Error');
    if (response.status >= 400) throw new AxiosError('Request failed', '', config, null, response);
    return response;
  }

  private findReply(request: Request) {
    if (request.line === 'GET /sync') return this.pages.shift() ?? this.handleDownload(request);
    return request.line.startsWith('GET /rates')
      ? this.handleRates(request)
      : this.handleWrite(request);
  }
}

/** Returns a signed-in app that has downloaded `records`. Use it with fake timers. */
export async function startStubbedApp(records: LedgerRecords = {}) {
  const api = new StubApi();
  const app = new HeadlessApp('https://api.example.com');
  api.pages = [buildPage(records)];
  await app.signIn(CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);
  api.requests = [];
  return { api, app };
}
