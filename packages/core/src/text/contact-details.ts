import { toAsciiDigits } from './digits'

const EMAIL = /[\p{L}\p{N}]@[\p{L}\p{N}-]{1,63}\.\p{L}{2}/u
const PHONE = /\d(?:[\s().-]{0,2}\d){9}/

export function hasContactDetails(text: string): boolean {
  const plain = toAsciiDigits(text.normalize('NFKC'))
  return EMAIL.test(plain) || PHONE.test(plain)
}
