/** A screen's messages by key. `defaultMessage` is the English text, in ICU syntax. */
export type MessageTable = Record<string, {id: string; defaultMessage: string}>;
