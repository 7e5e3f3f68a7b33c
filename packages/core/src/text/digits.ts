const DEVANAGARI_ZERO = 0x966

/** Devanagari and full-width digits become 0 to 9. Everything else stays. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
}

/** A whole number as people type it, or undefined when the text is not one. */
export function parseWholeNumber(text: string): number | undefined {
  const digits = toAsciiDigits(text).trim()
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined
}
