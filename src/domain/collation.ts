/** Orders names for the device's locale. On Hermes `localeCompare` builds a collator for each call. */
export const compareNames = new Intl.Collator().compare;
