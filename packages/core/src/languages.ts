import { z } from 'zod'

export const LANGUAGES = ['en', 'hi'] as const
export const languageSchema = z.enum(LANGUAGES)
export type Language = (typeof LANGUAGES)[number]
