import type { Translation } from '../translation'

export const moderation: Translation<'moderation'> = {}
