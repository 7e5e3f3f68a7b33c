import type { en } from './en'

type English = typeof en

type AnyWording<T> = { [Key in keyof T]: T[Key] extends string ? string : AnyWording<T[Key]> }

/** Exactly the keys that English has for a feature, so a missing or stray one does not compile. */
export type Translation<Feature extends keyof English> = AnyWording<English[Feature]>

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English }
  }
}
