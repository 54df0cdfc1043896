import type { EntryContext, EntryValues, ResolvedEntry } from './entryValues';
import type { FormEditor } from '../../hooks/useFormEditor';

export interface EntryFormProps {
  values: EntryValues;
  editor: FormEditor<EntryValues>;
  context: EntryContext;
  /** The date whose reference rate applies. */
  rateDate: string;
  /** A new entry opens with its amount focused. */
  isNew: boolean;
}

export interface EntrySectionProps extends EntryFormProps {
  entry: ResolvedEntry;
}
