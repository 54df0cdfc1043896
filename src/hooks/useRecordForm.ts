import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useAsyncAction } from './useAsyncAction';
import { useCloseScreen, useCloseSheetWhen } from './useCloseScreen';
import { useConfirm, type Confirmation } from './useConfirm';
import { restoreDraft, useDraft } from './useDraft';
import { useRecordActivity } from './useRecordActivity';
import { useSubmitWrite } from './useSubmitWrite';
import { useLedger, useUserState } from './useUserState';
import { useDevice, useSession } from '../context/AppContext';
import type { Draft } from '../database/drafts';
import type { Ledger } from '../domain/ledger';
import type { Collection } from '../domain/records';
import { findFields, pickChangedFields, type Fields, type Write } from '../domain/writes';
import type { RecordFormParams } from '../navigation/types';
import { selectIsEntryPrivate } from '../store/outboxSelectors';
import { selectCompleteLedger } from '../store/selectors';
import { pickChangedValues, toDraftValues } from '../utils/draftValues';
import { playHaptic } from '../utils/feedback';

export interface RecordFormOptions<C extends Collection, Values extends FieldValues> {
  collection: C;
  params: RecordFormParams<C> | undefined;
  defaultFields: Fields[C];
  toValues: (fields: Fields[C]) => Values;
  /**
   * The schema validates the values, and returns the fields that the form controls. Building one is
   * slow, so this is called for a validation and not for a render.
   */
  getSchema: () => z.ZodType<Partial<Fields[C]>, Values>;
  /** Whether the values involve a private account. `ledger` includes private records. */
  isPrivate?: (values: Values, ledger: Ledger) => boolean;
  /** Runs after validation. Returning false keeps the form open. */
  confirmSave?: (fields: Fields[C]) => Promise<boolean>;
  /** Runs once the write is stored, or at once if no field changed. */
  onQueued?: (recordId: string) => Promise<void>;
}

/** What FormSheet needs to run its buttons. */
export interface FormActions {
  save: () => void;
  cancel: () => void;
  isSaving: boolean;
  isBusy: boolean;
  /** The form is about to close, and must show nothing meanwhile. */
  isHidden: boolean;
}

export interface RecordForm<C extends Collection, Values extends FieldValues> extends FormActions {
  form: UseFormReturn<Values, unknown, Partial<Fields[C]>>;
  values: Values;
  recordId: string;
  isNew: boolean;
  remove: (confirmation: Confirmation) => void;
}

/** The lifecycle of a form that creates or edits one record: draft, validation, save and delete. */
export function useRecordForm<C extends Collection, Values extends FieldValues>(
  options: RecordFormOptions<C, Values>,
): RecordForm<C, Values> {
  const { collection, params = {}, defaultFields, toValues, getSchema } = options;
  const session = useSession();
  const device = useDevice();
  const ledger = useLedger();
  const submitWrite = useSubmitWrite();
  const confirm = useConfirm();
  const closeScreen = useCloseScreen();
  const formKey = `${useRoute().name}:${JSON.stringify(params)}`;

  const [opened] = useState(() => {
    const state = session.store.getState();
    const stored = params.id === undefined ? undefined : findFields(ledger, collection, params.id);
    const applyPreset = (base: Draft['previous'] | undefined): Fields[C] => ({
      ...((base as Fields[C] | null | undefined) ?? defaultFields),
      ...params.preset,
    });
    // An edit takes only the user's changes from its draft, since the record may have changed too.
    const applyDraft = (base: Fields[C], draft: Draft | undefined): Values => ({
      ...toValues(base),
      ...(draft?.previous
        ? pickChangedValues(draft.values, toValues(applyPreset(draft.previous)))
        : draft?.values),
    });
    const { draftKey, draft } = restoreDraft(session, formKey, (candidate) =>
      Boolean(
        options.isPrivate?.(
          applyDraft(applyPreset(stored), candidate),
          selectCompleteLedger(state),
        ),
      ),
    );
    const previous = stored ?? (draft?.previous as Fields[C] | null | undefined) ?? null;
    const fields = applyPreset(previous);
    return {
      draftKey,
      previous,
      fields,
      today: state.today,
      pristineValues: toValues(fields),
      values: applyDraft(fields, draft),
      recordId: params.id ?? params.identity?.recordId ?? draft?.recordId ?? device.generateId(),
      clientRequestId:
        params.identity?.clientRequestId ?? draft?.clientRequestId ?? device.generateId(),
    };
  });
  const { previous, recordId, clientRequestId } = opened;

  const form = useForm<Values, unknown, Partial<Fields[C]>>({
    defaultValues: opened.values as DefaultValues<Values>,
    resolver: (...resolverArguments) => zodResolver(getSchema())(...resolverArguments),
  });
  const values = useWatch({ control: form.control }) as Values;
  useRecordActivity(values);
  const isPrivate = useUserState(
    (state) =>
      options.isPrivate?.(values, selectCompleteLedger(state)) ||
      selectIsEntryPrivate(state, params.rejectedSequence),
  );
  const isUnlocked = useUserState((state) => state.isUnlocked);

  const content = useMemo(() => {
    const draftValues = toDraftValues(values, opened.pristineValues, opened.today);
    return draftValues && { recordId, clientRequestId, previous, values: draftValues };
  }, [values, opened, recordId, clientRequestId, previous]);
  const discardDraft = useDraft({ formKey, restoredKey: opened.draftKey, content, isPrivate });

  const finishEditing = async (): Promise<void> => {
    await discardDraft();
    if (params.rejectedSequence !== undefined) {
      await session.sync.discardRejectedWrite(params.rejectedSequence);
    }
    await options.onQueued?.(recordId);
  };

  const saveFields = async (formFields: Partial<Fields[C]>): Promise<void> => {
    const fields = { ...opened.fields, ...formFields };
    if (options.confirmSave && !(await options.confirmSave(fields))) return;
    const write = buildSaveWrite(collection, recordId, previous, fields);
    if (write) await submitWrite(write, { clientRequestId, onQueued: finishEditing });
    else await finishEditing();
    closeScreen();
  };
  const saveAction = useAsyncAction(() =>
    form.handleSubmit(saveFields, () => playHaptic('error'))(),
  );

  const removeAction = useAsyncAction(async (confirmation: Confirmation) => {
    if (!(await confirm(confirmation))) return;
    await submitWrite({ action: 'delete', collection, id: recordId, previous } as Write, {
      onQueued: discardDraft,
    });
    closeScreen();
  });

  const isMissing = useMemo(
    () => params.id !== undefined && !findFields(ledger, collection, params.id),
    [ledger, collection, params.id],
  );
  const isHidden = (isPrivate && !isUnlocked) || (isMissing && !removeAction.isRunning);
  useCloseSheetWhen(isHidden);

  return {
    form,
    values,
    recordId,
    isNew: params.id === undefined,
    save: saveAction.run,
    remove: removeAction.run,
    cancel: () => void discardDraft().then(closeScreen),
    isSaving: saveAction.isRunning,
    isBusy: saveAction.isRunning || removeAction.isRunning,
    isHidden,
  };
}

/** Returns null for an edit that changes nothing. */
function buildSaveWrite<C extends Collection>(
  collection: C,
  id: string,
  previous: Fields[C] | null,
  fields: Fields[C],
): Write | null {
  if (!previous) return { action: 'create', collection, id, fields } as Write;
  const changedFields = pickChangedFields(collection, previous, fields);
  if (Object.keys(changedFields).length === 0) return null;
  return { action: 'update', collection, id, fields: changedFields, previous } as Write;
}
