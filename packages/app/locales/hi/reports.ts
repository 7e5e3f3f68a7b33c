import type { Translation } from '../translation'

export const reports: Translation<'reports'> = {}
