import type { HasDefault, HasRuntimeDefault, NotNull } from 'drizzle-orm'
import { customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core'

type Instant = PgTimestampBuilderInitial<''>

export const instant = (): Instant => timestamp({ withTimezone: true, precision: 3 })

/** Stamped by the server's clock, as every other time is. */
export const createdAt = (): HasRuntimeDefault<HasDefault<NotNull<Instant>>> =>
  instant()
    .notNull()
    .$defaultFn(() => new Date())

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
})
