import { I18n } from 'i18n-js';

import { en } from './en';

/** The dotted path of each text, and of each pair of plural forms. */
type KeysOf<Texts> = {
  [Name in keyof Texts & string]: Texts[Name] extends string | { one: string; other: string }
    ? Name
    : `${Name}.${KeysOf<Texts[Name]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<typeof en>;

const i18n = new I18n({ en });

// One pass, so that a placeholder inside a user's text stays text.
i18n.interpolate = (_i18n, text, values) =>
  text.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

/** Returns the text for `key`. A `count` value selects the plural form. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
