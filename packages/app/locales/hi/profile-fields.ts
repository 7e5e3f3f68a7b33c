import type { Translation } from '../translation'

export const profileFields: Translation<'profileFields'> = {}
