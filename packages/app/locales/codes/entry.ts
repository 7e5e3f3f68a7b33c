import type { Language } from '@saathi/core/languages'

/** Both languages side by side, because a list is filtered by typing in either. */
export type Label = Record<Language, string>

export type Entry<Group> = Label & {
  group: Group
  /** Other words for it, separated by "|". They are matched and never shown. */
  also?: string
}
