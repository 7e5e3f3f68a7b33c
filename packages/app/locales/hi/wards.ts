import type { Translation } from '../translation'

export const wards: Translation<'wards'> = {}
