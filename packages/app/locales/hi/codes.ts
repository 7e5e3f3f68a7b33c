import type { Translation } from '../translation'

export const codes: Translation<'codes'> = {}
