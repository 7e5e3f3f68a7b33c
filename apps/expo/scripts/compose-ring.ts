import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

const RATE = 11_025
const SECONDS = 3
/** Four rising chimes, then a pause in which a screen reader can be heard. */
const NOTES_HZ = [523.25, 659.25, 783.99, 1046.5]

function chime(hertz: number, time: number): number {
  if (time < 0) return 0
  const angle = 2 * Math.PI * hertz * time
  return Math.min(1, time * 200) * Math.exp(-5 * time) * (Math.sin(angle) + Math.sin(2 * angle) / 4)
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) =>
  NOTES_HZ.reduce((sum, hertz, note) => sum + 15_000 * chime(hertz, index / RATE - note * 0.2), 0),
)

const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer)
const halves = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer)

// A WAV file of one 16-bit PCM channel.
writeFileSync(
  join(__dirname, '../../../packages/app/features/calls/media/ring.wav'),
  Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    words(16),
    halves(1, 1),
    words(RATE, RATE * 2),
    halves(2, 16),
    Buffer.from('data'),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]),
)
