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
  private readonly unremovedKeys = new Set<string>();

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

  listValues(): Draft['values'][] {
    return [...this.drafts.values()].map(({ values }) => values);
  }

  /** Returns the route of a form that was being edited when the app last stopped. */
  findOpenRoute(): Draft['openRoute'] {
    return [...this.drafts.values()].find((draft) => draft.openRoute)?.openRoute ?? null;
  }

  put(formKey: string, draft: Draft): Promise<void> {
    this.drafts.set(formKey, draft);
    this.unremovedKeys.delete(formKey);
    return this.scope.write(formKey, draft);
  }

  async remove(formKey: string): Promise<void> {
    this.drafts.delete(formKey);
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

  clear(): Promise<void> {
    this.drafts.clear();
    return this.scope.clear();
  }
}
