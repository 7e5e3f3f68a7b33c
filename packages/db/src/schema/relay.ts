import { bigserial, pgTable } from 'drizzle-orm/pg-core'
import { bytes, instant } from './columns'

/** Socket.IO's PostgreSQL adapter passes large events between servers here, and soon removes them. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
})
