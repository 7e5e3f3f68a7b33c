import { z } from 'zod'
import { countrySchema } from '../places/countries'

export const RESOURCE_CATEGORIES = [
  'education',
  'employment',
  'legal',
  'health',
  'community',
] as const
export type ResourceCategory = (typeof RESOURCE_CATEGORIES)[number]

export const resourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  country: countrySchema,
  category: z.enum(RESOURCE_CATEGORIES),
  description: z.string(),
  descriptionHi: z.string(),
  url: z.string(),
  /** The languages of the organisation's site, as ISO 639-1 codes. */
  languages: z.array(z.string()),
})
export type Resource = z.infer<typeof resourceSchema>

export const resourceFiltersSchema = resourceSchema
  .pick({ country: true, category: true })
  .partial()
export type ResourceFilters = z.infer<typeof resourceFiltersSchema>
