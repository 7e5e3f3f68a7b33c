import { END, TABLE } from '@saathi/db/transfer/lines'

const ROWS_PER_REPORT = 100_000

/** Passes a copy's lines on, and prints how far it has come. */
export async function* withProgress(lines: AsyncIterable<string>): AsyncGenerator<string> {
  let table = ''
  let rows = 0
  const report = (): void => console.log(`  ${table}: ${rows.toLocaleString('en')} rows`)
  for await (const line of lines) {
    if (line.startsWith(TABLE) || line.startsWith(END)) {
      if (table) report()
      table = line.slice(TABLE.length)
      rows = 0
    } else if (++rows % ROWS_PER_REPORT === 0) report()
    yield line
  }
}
