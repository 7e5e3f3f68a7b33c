import type { Translation } from '../translation'

export const profiles: Translation<'profiles'> = {}
