import type { Translation } from '../translation'

export const navigation: Translation<'navigation'> = {}
