import { readFileSync } from 'node:fs'

/** The messages and their labels are model-written. The held-out third is never tuned on. */
export function labelledMessages(part: 'tuning' | 'held-out') {
  const table = readFileSync(new URL(`data/messages-${part}.tsv`, import.meta.url), 'utf8')
  return table
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [language = '', label = '', text = ''] = line.split('\t')
      return { language, label, text }
    })
}

export function score(
  part: 'tuning' | 'held-out',
  label: string,
  detect: (text: string) => boolean,
) {
  const messages = labelledMessages(part)
  const flagged = messages.filter(({ text }) => detect(text))
  const wanted = messages.filter((message) => message.label === label)
  const found = flagged.filter((message) => message.label === label)
  return {
    precision: found.length / flagged.length,
    recall: found.length / wanted.length,
    falseAlarms: flagged.filter((message) => !found.includes(message)).map(({ text }) => text),
    missed: wanted.filter((message) => !found.includes(message)).map(({ text }) => text),
  }
}
