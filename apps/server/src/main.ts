import { APP_NAME } from '@saathi/core/brand'
import { OperatorError } from '@saathi/db/types'
import closeWithGrace from 'close-with-grace'
import { createLogger } from './logger'
import { startServer } from './server'
import { readSettings } from './settings'

try {
  const settings = readSettings(process.env)
  const log = createLogger(settings.logLevel)
  const server = await startServer(settings, log)
  closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) log.fatal({ err }, 'crashed')
    await server.close()
  })
  console.log(`${APP_NAME.en} is ready at ${settings.publicUrl}`)
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  console.error(error.message)
  process.exit(1)
}
