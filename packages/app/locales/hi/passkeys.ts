import type { Translation } from '../translation'

export const passkeys: Translation<'passkeys'> = {}
