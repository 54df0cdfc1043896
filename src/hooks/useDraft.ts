import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useSession } from '../context/AppContext';
import type { Draft } from '../database/drafts';
import type { UserSession } from '../store/userSession';

const PRIVATE_KEY_PREFIX = 'private:';

export type DraftContent = Omit<Draft, 'openRoute'>;

/** Returns the key under which the form's draft is stored. A private one needs the space unlocked. */
export function findDraftKey({ drafts, store }: UserSession, formKey: string): string | undefined {
  const keys = store.getState().isUnlocked ? [PRIVATE_KEY_PREFIX + formKey, formKey] : [formKey];
  return keys.find((key) => drafts.get(key));
}

interface DraftOptions {
  formKey: string;
  restoredKey: string | undefined;
  /** Null while the form holds nothing worth keeping. */
  content: DraftContent | null;
  isPrivate: boolean;
}

/** Stores a form's draft on each change. Returns a function that removes it for good. */
export function useDraft({
  formKey,
  restoredKey,
  content,
  isPrivate,
}: DraftOptions): () => Promise<void> {
  const { drafts } = useSession();
  const { name, params } = useRoute();
  const storedKey = useRef(restoredKey);
  const isDiscarded = useRef(false);

  useEffect(() => {
    if (isDiscarded.current) return;
    const key = content ? (isPrivate ? PRIVATE_KEY_PREFIX : '') + formKey : undefined;
    const openRoute = isPrivate ? null : { name, params: { ...params } };
    if (key && content) drafts.put(key, { ...content, openRoute }).catch(ignoreStorageError);
    if (storedKey.current && storedKey.current !== key)
      drafts.remove(storedKey.current).catch(ignoreStorageError);
    storedKey.current = key;
  }, [drafts, formKey, content, isPrivate, name, params]);

  useEffect(
    () => () => {
      const draft = storedKey.current && drafts.get(storedKey.current);
      if (storedKey.current && draft)
        drafts.put(storedKey.current, { ...draft, openRoute: null }).catch(ignoreStorageError);
    },
    [drafts],
  );

  return async () => {
    isDiscarded.current = true;
    if (storedKey.current) await drafts.remove(storedKey.current).catch(ignoreStorageError);
  };
}

/** The values are still in the form, and Save reports a storage failure. */
function ignoreStorageError(): void {}
