import { resolve } from 'node:path'
import { openDatabase } from '@saathi/db/open'
import { build, runServer } from './built-server'
import { addSampleProfiles, SAMPLE_CITIES, sampleEmail } from './sample-profiles'

// Samples never go near real data, whatever the settings say.
const dataDir = resolve('.data-demo')
Object.assign(process.env, { DATA_DIR: dataDir, DATABASE_URL: '' })
build()
console.log('Preparing the sample profiles.')
const database = await openDatabase({ dataDir })
const count = await addSampleProfiles(database.db)
await database.close()
console.log(
  `There are ${count} samples, in and around ${SAMPLE_CITIES.map(({ name }) => name).join(', ')}.`,
)
console.log(`To answer as "Sample 12", sign in as ${sampleEmail(12)} in a private window.`)
await runServer()
