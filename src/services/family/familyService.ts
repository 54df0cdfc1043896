import { toSharedRecords, type SharedPage } from './sharedRecords';
import {
  familyLinksSchema,
  SharedCache,
  type FamilyLink,
  type FamilyLinks,
  type SharedLedgers,
} from '../../database/sharedCache';
import type { StorageScope } from '../../database/storage';
import { applyChanges, EMPTY_LEDGER, type LedgerChanges } from '../../domain/ledger';
import { ApiError, type ApiClient, type Schemas } from '../api/client';
import { Backoff } from '../sync/backoff';

export interface FamilyState {
  /** Null until the first download. */
  familyLinks: FamilyLinks | null;
  /** Lacks an owner whose records are not downloaded yet. Never part of the user's own ledger. */
  sharedLedgers: SharedLedgers;
  /** Why the last refresh failed, or null if it succeeded. */
  familyError: unknown;
}

/** Keeps the family links and the records that others share with the user. */
export class FamilyService {
  private readonly backoff = new Backoff();
  private abortController = new AbortController();
  private latestRefresh: Promise<void> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly api: ApiClient,
    private readonly cache: SharedCache,
    private readonly onChange: (state: FamilyState) => void,
    private state: FamilyState,
  ) {}

  static async open(
    api: ApiClient,
    userScope: StorageScope,
    onChange: (state: FamilyState) => void,
  ): Promise<FamilyService> {
    const cache = new SharedCache(userScope.createChild('shared'));
    const familyLinks = await cache.readLinks();
    const sharedLedgers = await cache.readLedgers(familyLinks?.owners ?? []);
    const state = { familyLinks, sharedLedgers, familyError: null };
    return new FamilyService(api, cache, onChange, state);
  }

  getState(): FamilyState {
    return this.state;
  }

  /**
   * Aborts the refresh in progress, whose replies may predate a revocation, and resolves when the
   * latest one ends. A failure is published and retried, never thrown.
   */
  refresh(): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.latestRefresh = this.download(signal)
      .then(() => null)
      .catch((error: unknown) => error)
      .then((error) => (signal.aborted ? this.waitForSuccessor() : this.finishRefresh(error)));
    return this.latestRefresh;
  }

  async inviteViewer(email: string): Promise<void> {
    await this.api.post('/family/invite', { email } satisfies Schemas['InviteInput']);
    await this.refresh();
  }

  async resendInvitation(linkId: string): Promise<void> {
    await this.api.post(`/family/${linkId}/resend`);
  }

  async acceptInvitation(linkId: string): Promise<void> {
    await this.api.post(`/family/${linkId}/accept`);
    await this.refresh();
  }

  /** Revokes, declines or leaves. */
  async endLink(linkId: string): Promise<void> {
    await this.api.delete(`/family/${linkId}`);
    this.removeLink(linkId);
    await this.refresh();
  }

  close(): void {
    this.isClosed = true;
    this.abortController.abort();
    this.backoff.reset();
  }

  private async waitForSuccessor(): Promise<void> {
    if (!this.isClosed) await this.latestRefresh;
  }

  private finishRefresh(error: unknown): void {
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
    if (error) this.backoff.schedule(() => void this.refresh(), retryAfterMs);
    else this.backoff.reset();
    this.publishState({ familyError: error });
  }

  private async download(signal: AbortSignal): Promise<void> {
    const { data } = await this.api.get<Schemas['Family']>('/family', { signal });
    if (signal.aborted) return;
    const links = familyLinksSchema.parse(data);
    this.setLinks(links);
    await Promise.all(
      links.owners.map((link) =>
        this.downloadLedger(link.ownerUid, signal).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.code === 'forbidden')) throw error;
          if (!signal.aborted) this.removeLink(link.id);
        }),
      ),
    );
  }

  private async downloadLedger(ownerUid: string, signal: AbortSignal): Promise<void> {
    const pages: SharedPage[] = [];
    let cursor: string | null = null;
    do {
      const config = { params: { cursor }, signal };
      const page: SharedPage = (await this.api.get(`/shared/${ownerUid}`, config)).data;
      if (signal.aborted) return;
      // An account that is no longer shared must not stay on screen while later pages download.
      if (cursor === null && page.hasMore && this.hasUnsharedAccount(ownerUid, page)) {
        this.setLedger(ownerUid, null);
      }
      pages.push(page);
      cursor = page.nextCursor;
    } while (cursor !== null);
    this.setLedger(ownerUid, toSharedRecords(pages));
  }

  private hasUnsharedAccount(ownerUid: string, firstPage: SharedPage): boolean {
    const { accounts } = this.state.sharedLedgers.get(ownerUid) ?? EMPTY_LEDGER;
    return firstPage.accounts.filter(({ id }) => accounts.has(id)).length < accounts.size;
  }

  private removeLink(linkId: string): void {
    if (!this.state.familyLinks) return;
    const { members, invitations, owners } = this.state.familyLinks;
    const isKept = ({ id }: FamilyLink): boolean => id !== linkId;
    this.setLinks({
      members: members.filter(isKept),
      invitations: invitations.filter(isKept),
      owners: owners.filter(isKept),
    });
  }

  private setLinks(familyLinks: FamilyLinks): void {
    const ownerUids = new Set(familyLinks.owners.map(({ ownerUid }) => ownerUid));
    const sharedLedgers = new Map(
      [...this.state.sharedLedgers].filter(([ownerUid]) => ownerUids.has(ownerUid)),
    );
    this.publishState({ familyLinks, sharedLedgers });
    this.cache.writeLinks(familyLinks).catch((error: unknown) => this.reportStorageError(error));
  }

  private setLedger(ownerUid: string, records: LedgerChanges | null): void {
    const sharedLedgers = new Map(this.state.sharedLedgers);
    if (records) sharedLedgers.set(ownerUid, applyChanges(EMPTY_LEDGER, records));
    else sharedLedgers.delete(ownerUid);
    this.publishState({ sharedLedgers });
    this.cache
      .writeLedger(ownerUid, records)
      .catch((error: unknown) => this.reportStorageError(error));
  }

  private reportStorageError(error: unknown): void {
    if (!this.isClosed) console.error('Storing the shared records failed', error);
  }

  private publishState(changes: Partial<FamilyState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}
