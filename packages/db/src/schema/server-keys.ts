import { pgTable, text } from 'drizzle-orm/pg-core'
import { bytes } from './columns'

/** Random keys, made on first use and shared by every server process on this database. */
export const serverKeys = pgTable('server_keys', {
  name: text().primaryKey(),
  key: bytes().notNull(),
})
