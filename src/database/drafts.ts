import { z } from 'zod';

import { parseStoredValue, type StorageScope } from './storage';

/** Some form keys never recur, such as that of a deleted record, so unused drafts expire. */
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const draftSchema = z.object({
  recordId: z.string(),
  clientRequestId: z.string(),
  /** The record's fields when the form opened, or null for a new record. */
  previous: z.looseObject({}).nullable(),
  values: z.looseObject({}),
  /** The form's route while it is on screen, so that a restart can reopen it. */
  openRoute: z.object({ name: z.string(), params: z.looseObject({}).optional() }).nullable(),
  /** The index of `openRoute` in the stack. A picker can open a second form above the first. */
  stackIndex: z.int().optional(),
  storedAt: z.number().optional(),
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsaved form values by form key. They are held in memory, so a form opens without waiting. */
export class Drafts {
  private readonly unremovedKeys = new Set<string>();
  /** The drafts that a form has read and not stored again, which it does once it has rendered. */
  private readonly restoringKeys = new Set<string>();

  private constructor(
    private readonly scope: StorageScope,
    private readonly drafts: Map<string, Draft>,
  ) {}

  /** Drops the drafts in `queuedRequestIds`: the app was killed between queueing and clearing them. */
  static async open(scope: StorageScope, queuedRequestIds: ReadonlySet<string>): Promise<Drafts> {
    const drafts = new Map<string, Draft>();
    const obsoleteKeys: string[] = [];
    for (const [formKey, text] of await scope.readAll()) {
      const draft = parseStoredValue(text, draftSchema);
      const isExpired = Date.now() - (draft?.storedAt ?? Infinity) > MAX_AGE_MS;
      if (draft && !isExpired && !queuedRequestIds.has(draft.clientRequestId)) {
        drafts.set(formKey, draft);
      } else obsoleteKeys.push(formKey);
    }
    await scope.remove(...obsoleteKeys);
    return new Drafts(scope, drafts);
  }

  get(formKey: string): Draft | undefined {
    return this.drafts.get(formKey);
  }

  /** Like `get`, for a form that is about to render the draft. */
  restore(formKey: string): Draft | undefined {
    this.restoringKeys.add(formKey);
    return this.get(formKey);
  }

  listValues(): Draft['values'][] {
    return [...this.drafts.values()].map(({ values }) => values);
  }

  /** Returns the routes of the forms that were being edited when the app last stopped, lowest first. */
  listOpenRoutes(): NonNullable<Draft['openRoute']>[] {
    return [...this.drafts.values()]
      .sort((left, right) => (left.stackIndex ?? 0) - (right.stackIndex ?? 0))
      .flatMap(({ openRoute }) => openRoute ?? []);
  }

  put(formKey: string, draft: Draft): Promise<void> {
    this.drafts.set(formKey, draft);
    this.unremovedKeys.delete(formKey);
    this.restoringKeys.delete(formKey);
    return this.scope.write(formKey, { ...draft, storedAt: Date.now() });
  }

  async clearOpenRoute(formKey: string): Promise<void> {
    const draft = this.get(formKey);
    if (draft?.openRoute) await this.put(formKey, { ...draft, openRoute: null });
  }

  async remove(formKey: string): Promise<void> {
    this.drafts.delete(formKey);
    this.restoringKeys.delete(formKey);
    this.unremovedKeys.add(formKey);
    await this.scope.remove(formKey);
    this.unremovedKeys.delete(formKey);
  }

  /**
   * Removes the drafts of saved writes, and repeats failed removals. The server would ignore a second
   * save of such a draft, because it has seen the request id.
   */
  async removeSaved(savedRequestIds: ReadonlySet<string>): Promise<void> {
    const savedKeys = [...this.drafts]
      .filter(([, draft]) => savedRequestIds.has(draft.clientRequestId))
      .map(([formKey]) => formKey);
    await Promise.all([...savedKeys, ...this.unremovedKeys].map((formKey) => this.remove(formKey)));
  }

  /** Reopens no form after a render error, and removes a draft that could not be rendered. */
  async recoverFromCrash(): Promise<void> {
    await Promise.all(
      [...this.drafts.keys()].map((formKey) =>
        this.restoringKeys.has(formKey) ? this.remove(formKey) : this.clearOpenRoute(formKey),
      ),
    );
  }

  clear(): Promise<void> {
    this.drafts.clear();
    return this.scope.clear();
  }
}
