import { z } from 'zod'

export const COUNTRIES = ['IN', 'US'] as const
export const countrySchema = z.enum(COUNTRIES)
export type Country = (typeof COUNTRIES)[number]
