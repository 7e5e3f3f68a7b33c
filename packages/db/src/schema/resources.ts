import type { Country } from '@saathi/core/places/countries'
import type { ResourceCategory } from '@saathi/core/resources/schemas'
import { pgTable, text } from 'drizzle-orm/pg-core'

/** A copy of data/resources.tsv, brought in step with it at every start. */
export const resources = pgTable('resources', {
  id: text().primaryKey(),
  name: text().notNull(),
  country: text().$type<Country>().notNull(),
  category: text().$type<ResourceCategory>().notNull(),
  description: text().notNull(),
  descriptionHi: text().notNull(),
  url: text().notNull(),
  languages: text().array().notNull(),
})
