import type { Translation } from '../translation'

export const connections: Translation<'connections'> = {}
