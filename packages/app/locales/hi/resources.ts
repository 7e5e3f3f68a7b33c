import type { Translation } from '../translation'

export const resources: Translation<'resources'> = {}
