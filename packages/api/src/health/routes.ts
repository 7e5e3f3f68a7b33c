import { healthRoute, serverInfoRoute } from '@saathi/core/health/routes'
import { ping } from '@saathi/queries/db'
import type { Context } from '../context'

export function registerHealth({ serve, db, mailer, settings }: Context): void {
  serve(healthRoute, async () => {
    await ping(db)
    return { status: 'ok' as const }
  })

  serve(serverInfoRoute, async () => ({
    codeDelivery: mailer.delivery,
    contactEmail: settings.contactEmail ?? null,
  }))
}
