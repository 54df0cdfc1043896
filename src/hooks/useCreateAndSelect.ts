import { useEffect, useRef } from 'react';

import { useDevice } from '../context/AppContext';
import type { RecordFormParams } from '../navigation/types';

type Identity = NonNullable<RecordFormParams<never>['identity']>;

/**
 * For a picker that can open a form for a new option. Returns a function that gives the identity for
 * that form. Once a record with that id appears in `records`, it is selected.
 */
export function useCreateAndSelect(
  records: ReadonlyMap<string, unknown>,
  onSelect: (id: string) => void,
): () => Identity {
  const { generateId } = useDevice();
  const expectedId = useRef<string | null>(null);

  useEffect(() => {
    const id = expectedId.current;
    if (id === null || !records.has(id)) return;
    expectedId.current = null;
    onSelect(id);
  }, [records, onSelect]);

  return () => {
    const recordId = generateId();
    expectedId.current = recordId;
    return { recordId, clientRequestId: generateId() };
  };
}
