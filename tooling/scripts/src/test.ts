import { existsSync, mkdtempSync, readFileSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { build, SERVER_BUNDLE } from './built-server'
import { installLine, type ProgramName, providePrograms } from './programs'
import { run } from './shell'

type Count = { passed: number; failed: number }

/** Vitest and Jest write the first two fields, and Playwright the third. */
type Report = {
  numPassedTests?: number
  numFailedTests?: number
  stats?: { expected: number; unexpected: number }
}

type Suite = { name: string; line: string; needs?: ProgramName[] }

const reportPath = join(mkdtempSync(join(tmpdir(), 'saathi-tests-')), 'report')
const report = (at: number): string => `${reportPath}-${at}.json`

const BROWSER_WORKERS = Math.min(availableParallelism(), 6)

const vitest = (projects: string[]): string =>
  `vitest run ${projects.map((name) => `--project ${name}`).join(' ')} --reporter=default --reporter=json --outputFile="$REPORT"`
const playwright = (filter: string): string =>
  `playwright test --config tooling/browser-tests --reporter=list,json --workers=${BROWSER_WORKERS} ${filter}`

const SUITES: Suite[] = [
  { name: 'Biome', line: 'biome ci --error-on-warnings' },
  { name: 'Types', line: 'pnpm typecheck' },
  { name: 'Rules, and the server on the embedded database', line: vitest(['unit', 'embedded']) },
  {
    name: 'The server on PostgreSQL, and operating it',
    line: vitest(['postgres', 'operations']),
    needs: ['postgres'],
  },
  {
    name: 'Screens under the iOS and Android presets',
    line: 'pnpm --filter @saathi/expo test:native --json --outputFile="$REPORT"',
  },
  {
    name: 'Phone bundles and native projects',
    line: 'pnpm --filter @saathi/expo test:bundles --reporter=default --reporter=json --outputFile="$REPORT"',
  },
  { name: 'Screens in Chromium', line: playwright('--grep-invert @coturn'), needs: ['chromium'] },
  {
    name: 'Calls through coturn',
    line: playwright('--grep @coturn'),
    needs: ['chromium', 'coturn'],
  },
]

/** A check with no report, and a runner that fails outside its tests, each count as one. */
function runSuite({ name, line }: Suite, path: string): Count {
  console.log(`\n=== ${name}`)
  const hasPassed = run(line.replace('$REPORT', path), {
    PLAYWRIGHT_JSON_OUTPUT_FILE: path,
    TEST_SERVER_BUNDLE: SERVER_BUNDLE,
  })
  const written: Report = existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {}
  return {
    passed: written.numPassedTests ?? written.stats?.expected ?? Number(hasPassed),
    failed: Math.max(written.numFailedTests ?? written.stats?.unexpected ?? 0, Number(!hasPassed)),
  }
}

const missing = providePrograms(['chromium', 'postgres', 'coturn'])
build()

const total: Count = { passed: 0, failed: 0 }
const summary = SUITES.map((suite, at) => {
  const lacked = suite.needs?.find((name) => missing.includes(name))
  if (lacked) {
    if (process.env.CI) total.failed += 1
    return `${suite.name}: not run. To get what it lacks: ${installLine(lacked)}`
  }
  const startedAt = Date.now()
  const { passed, failed } = runSuite(suite, report(at))
  total.passed += passed
  total.failed += failed
  return `${suite.name}: ${failed > 0 ? 'FAILED' : 'ok'} (${passed + failed} in ${Math.round((Date.now() - startedAt) / 1000)} s)`
})

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed > 0 ? 1 : 0
