import { COUNTRIES } from '@saathi/core/places/countries'
import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core'

/** A narrow copy of the profiles that search may return. */
export const findable = pgTable(
  'findable',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    country: text({ enum: COUNTRIES }).notNull(),
    latCell: smallint().notNull(),
    lngCell: smallint().notNull(),
  },
  (table) => [index().on(table.userId)],
)
