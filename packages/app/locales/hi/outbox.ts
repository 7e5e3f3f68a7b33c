import type { Translation } from '../translation'

export const outbox: Translation<'outbox'> = {}
