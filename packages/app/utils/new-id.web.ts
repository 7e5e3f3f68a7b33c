import { v4 } from 'uuid'

/** A page that is served over plain HTTP, as on a home network, has no `crypto.randomUUID`. */
export function newId(): string {
  return v4()
}
