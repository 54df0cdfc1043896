import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '../context/AppContext';
import type { Draft } from '../database/drafts';
import type { UserSession } from '../store/userSession';

const PRIVATE_KEY_PREFIX = 'private:';

export type DraftContent = Pick<Draft, 'recordId' | 'clientRequestId' | 'previous' | 'values'>;

/** Returns the form's draft and its key. A private draft needs the space unlocked. */
export function restoreDraft(
  { drafts, store }: UserSession,
  formKey: string,
  isPrivate: (draft: Draft) => boolean,
): { draftKey?: string; draft?: Draft } {
  const { isUnlocked } = store.getState();
  const privateKey = PRIVATE_KEY_PREFIX + formKey;
  const draftKey = isUnlocked && drafts.get(privateKey) ? privateKey : formKey;
  const draft = drafts.restore(draftKey);
  if (!draft) return {};
  if (isUnlocked || !isPrivate(draft)) return { draftKey, draft };

  // Its account became private after it was stored.
  drafts.put(privateKey, { ...draft, openRoute: null }).catch(ignoreStorageError);
  drafts.remove(formKey).catch(ignoreStorageError);
  return {};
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
  const { key: routeKey, name, params } = useRoute();
  const navigation = useNavigation();
  const [stackIndex] = useState(() =>
    navigation.getState()?.routes.findIndex((route) => route.key === routeKey),
  );
  const storedKey = useRef(restoredKey);
  const isDiscarded = useRef(false);

  useEffect(() => {
    if (isDiscarded.current) return;
    const key = content ? (isPrivate ? PRIVATE_KEY_PREFIX : '') + formKey : undefined;
    const openRoute = isPrivate ? null : { name, params: { ...params } };
    if (key && content) {
      drafts.put(key, { ...content, openRoute, stackIndex }).catch(ignoreStorageError);
    }
    if (storedKey.current && storedKey.current !== key) {
      drafts.remove(storedKey.current).catch(ignoreStorageError);
    }
    storedKey.current = key;
  }, [drafts, formKey, content, isPrivate, name, params, stackIndex]);

  useEffect(
    () => () => {
      if (storedKey.current) drafts.clearOpenRoute(storedKey.current).catch(ignoreStorageError);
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
