import type { Translation } from '../translation'

export const safety: Translation<'safety'> = {}
