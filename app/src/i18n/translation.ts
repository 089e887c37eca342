type ExtraPluralForms<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_few` | `${Stem}_many`
  : never;

/** Every text of the English original, plus the two more plural forms that Russian has. */
export type Russian<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Russian<English[Key]>;
} & Record<ExtraPluralForms<keyof English>, string>;
