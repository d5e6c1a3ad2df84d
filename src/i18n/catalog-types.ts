type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;
type SingularKey<Key> = Exclude<Key, `${string}_one` | `${string}_other`>;

/** The keys of the `English` catalog, with each plural message in every form of `PluralForm`. */
type TranslatedCatalog<English, PluralForm extends string> = {
  [Key in SingularKey<keyof English>]: English[Key] extends string
    ? string
    : TranslatedCatalog<English[Key], PluralForm>;
} & Record<`${PluralBase<keyof English>}_${PluralForm}`, string>;

export type ArabicCatalog<English> = TranslatedCatalog<
  English,
  'zero' | 'one' | 'two' | 'few' | 'many' | 'other'
>;
export type PersianCatalog<English> = TranslatedCatalog<English, 'one' | 'other'>;

/** The dotted path of each message in `Catalog`, without plural suffixes. */
export type MessagePath<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends string
    ? SingularKey<Key> | PluralBase<Key>
    : `${Key}.${MessagePath<Catalog[Key]>}`;
}[keyof Catalog & string];
