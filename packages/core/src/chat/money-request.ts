import { foldSpelling } from '../text/fold'
import {
  ASKING,
  BILL,
  DO_HI,
  GIVE_EN,
  GIVE_HI,
  MONEY,
  NEED_HI,
  PAY_HI,
  PAYMENT_APP,
  REFUSAL,
  SECRET,
  TELL_EN,
  TELL_HI,
} from './money-words'

/** Up to so many words of any kind. The bound keeps matching linear in the message's length. */
const gap = (words: number): string => `(?:\\S+ ){0,${words}}`

/** Talk about money is not enough: each pattern needs the grammar of asking for it. */
const CLAUSE_REQUESTS = [
  `${ASKING} (?:${GIVE_EN}) ${gap(4)}${MONEY} `,
  `${ASKING} (?:pay|cover|clear) ${gap(4)}(?:${BILL}|for me) `,
  `${ASKING} help ${gap(2)}(?:with ${gap(2)}(?:${MONEY}|${BILL})|financially) `,
  `${ASKING} ${PAYMENT_APP} (?:me|it) `,
  ` (?:can|could|may|to) (?:i )?borrow ${gap(3)}${MONEY} `,
  ` (?:i|we) ${gap(1)}need (?!to )${gap(2)}${MONEY} `,
  ` my ${PAYMENT_APP} (?:id |tag )?is `,
  ` what(?:'?s| is| was) (?:the|your|ur) ${SECRET} `,
  ` ${MONEY} ${gap(3)}(?:${GIVE_HI})(?: |$)`,
  ` ${MONEY} (?:${MONEY} )?(?:${NEED_HI}) `,
  ` ${BILL} ${gap(1)}(?:${PAY_HI}) `,
  ` ${PAYMENT_APP} ${gap(1)}(?:${DO_HI}|${GIVE_HI}) `,
].map((pattern) => new RegExp(pattern))

const SECRET_WORD = new RegExp(` ${SECRET} `)
const ASKS_TO_TELL = new RegExp(`${ASKING} (?:${TELL_EN}) | (?:${TELL_HI}) `)
const REFUSES = new RegExp(` (?:${REFUSAL}) `)

/** Each clause as words with one space between and around them. */
function clausesOf(sentence: string): string[] {
  return sentence
    .split(/[,;]/)
    .map((clause) => ` ${(clause.match(/[\p{L}\p{M}\p{N}']+/gu) ?? []).join(' ')} `)
}

function isRequest(sentence: string): boolean {
  const clauses = clausesOf(sentence)
  const hasSecret = clauses.some((clause) => SECRET_WORD.test(clause))
  return clauses
    .filter((clause) => !REFUSES.test(clause))
    .some(
      (clause) =>
        (hasSecret && ASKS_TO_TELL.test(clause)) ||
        CLAUSE_REQUESTS.some((request) => request.test(clause)),
    )
}

/** Whether a message asks for money, a gift card, a payment or a one-time code. */
export function asksForMoney(text: string): boolean {
  return foldSpelling(text)
    .replace(/’/g, "'")
    .replace(/[$₹]|\brs\.?(?![a-z])/g, ' rs ')
    .replace(/(\d),(?=\d)/g, '$1')
    .split(/[.?!।\n]/)
    .some(isRequest)
}
