import type { Translation } from '../translation'

export const groups: Translation<'groups'> = {}
