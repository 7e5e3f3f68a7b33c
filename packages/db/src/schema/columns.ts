import { customType, timestamp } from 'drizzle-orm/pg-core'

export const instant = () => timestamp({ withTimezone: true, precision: 3 })

/** Stamped by the server's clock, as every other time is. */
export const createdAt = () =>
  instant()
    .notNull()
    .$defaultFn(() => new Date())

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
})
