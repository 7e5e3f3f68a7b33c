import { INTERESTS } from '@saathi/core/profiles/codes'
import { pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { channels } from './channels'
import { createdAt } from './columns'
import { users } from './users'

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  channelId: uuid()
    .notNull()
    .unique()
    .references(() => channels.id, { onDelete: 'cascade' }),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  name: text().notNull(),
  description: text().notNull(),
  interest: text({ enum: INTERESTS }),
  createdAt: createdAt(),
})
