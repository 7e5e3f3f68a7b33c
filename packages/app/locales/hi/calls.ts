import type { Translation } from '../translation'

export const calls: Translation<'calls'> = {}
