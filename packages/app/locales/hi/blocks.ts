import type { Translation } from '../translation'

export const blocks: Translation<'blocks'> = {}
