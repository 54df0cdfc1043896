import { z } from 'zod';

import { parseStoredValue, type StorageScope } from './storage';

const draftSchema = z.object({
  recordId: z.string(),
  clientRequestId: z.string(),
  /** The record's fields when the form opened, or null for a new record. */
  previous: z.looseObject({}).nullable(),
  values: z.looseObject({}),
  /** The form's route while it is on screen, so that a restart can reopen it. */
  openRoute: z.object({ name: z.string(), params: z.looseObject({}).optional() }).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsaved form values by form key. They are held in memory, so a form opens without waiting. */
export class Drafts {
  private constructor(
    private readonly scope: StorageScope,
    private readonly drafts: Map<string, Draft>,
  ) {}

  /** Drops the drafts in `queuedRequestIds`: the app died between queueing and clearing them. */
  static async open(scope: StorageScope, queuedRequestIds: ReadonlySet<string>): Promise<Drafts> {
    const drafts = new Map<string, Draft>();
    const obsoleteKeys: string[] = [];
    for (const [formKey, text] of await scope.readAll()) {
      const draft = parseStoredValue(text, draftSchema);
      if (draft && !queuedRequestIds.has(draft.clientRequestId)) drafts.set(formKey, draft);
      else obsoleteKeys.push(formKey);
    }
    await scope.remove(...obsoleteKeys);
    return new Drafts(scope, drafts);
  }

  get(formKey: string): Draft | undefined {
    return this.drafts.get(formKey);
  }

  /** Returns the route of a form that was being edited when the app last stopped. */
  findOpenRoute(): Draft['openRoute'] {
    return [...this.drafts.values()].find((draft) => draft.openRoute)?.openRoute ?? null;
  }

  put(formKey: string, draft: Draft): Promise<void> {
    this.drafts.set(formKey, draft);
    return this.scope.write(formKey, draft);
  }

  remove(formKey: string): Promise<void> {
    this.drafts.delete(formKey);
    return this.scope.remove(formKey);
  }

  clear(): Promise<void> {
    this.drafts.clear();
    return this.scope.clear();
  }
}
