import { listResourcesRoute } from '@saathi/core/resources/routes'
import { listResources, seedResources } from '@saathi/queries/resources'
import type { Context } from '../context'

export function registerResources({ serve, db, app }: Context): void {
  app.addHook('onReady', () => seedResources(db))

  serve(listResourcesRoute, async ({ query }) => ({
    items: await listResources(db, query),
    nextCursor: null,
  }))
}
