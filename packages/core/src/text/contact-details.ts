import { foldSpelling } from './fold'

const EMAIL = /[\p{L}\p{N}_]@[\p{L}\p{N}-]{1,63}\.\p{L}{2}/u
/** "joe (at) example (dot) org". Only common endings count, since "at" is an everyday word. */
const SPELLED_EMAIL =
  /(?:@|[ ([](?:at|at the rate|एट)[ )\]]) ?[a-z][a-z\d-]{1,62}(?:\.| ?[([]?(?:dot|डॉट)[)\]]? ?)(?:com|org|net|in|co|edu|कॉम)(?![a-z])/

const DIGIT_WORDS = [
  'zero shunya शून्य जीरो',
  'one ek एक',
  'two do दो',
  'three teen तीन',
  'four char chaar चार',
  'five panch paanch पांच',
  'six chhe chah che छह छः छे',
  'seven saat सात',
  'eight aath आठ',
  'nine nau नौ',
]
const digitOfWord = new Map(
  DIGIT_WORDS.flatMap((words, digit) =>
    words.split(' ').map((word) => [word, `${digit}`] as const),
  ),
)

const DAY = '(?:0?[1-9]|[12]\\d|3[01])'
const YEAR = '(?:19|20)\\d\\d'
const DATE_OR_YEARS = new RegExp(
  `\\b(?:${DAY}[./-]${DAY}[./-]${YEAR}|${YEAR}-${DAY}-${DAY}|${YEAR}(?:[ (-]{1,3}${YEAR})+)\\b`,
  'g',
)
const DIGIT_RUN = /\+?\d(?:[ ().-]{0,3}\d)*/g
const LONGEST_NUMBER = 13
const INDIAN_NUMBER = /^(?:(?:91|0)?[6-9]\d{9}|0[1-9]\d{9})$/
const OTHER_NUMBER = /\d{10}|^\+(?:\D*\d){10}|(?:^|\D)\d{3}\D{1,3}\d{3}\D{0,3}\d{4}(?!\d)/
/** Seven digits are a phone number only beside a word that says so. */
const LOCAL_NUMBER = /\b(?:phone|number|call|text|cell|mobile)\b\D{1,12}\d{3}[ .-]\d{4}(?!\d)/

/** People group an Indian number in any way, and other numbers may stand beside it. */
function hasIndianNumber(run: string): boolean {
  const groups = run.match(/\d+/g) ?? []
  return groups.some((_, start) => {
    let digits = ''
    return groups.slice(start, start + LONGEST_NUMBER).some((group) => {
      digits += group
      return INDIAN_NUMBER.test(digits)
    })
  })
}

function hasPhoneNumber(text: string): boolean {
  const numbers = text
    .replace(DATE_OR_YEARS, ',')
    .replace(/[\p{L}\p{M}]+/gu, (word) => digitOfWord.get(word) ?? word)
  const runs = numbers.match(DIGIT_RUN) ?? []
  return (
    LOCAL_NUMBER.test(numbers) || runs.some((run) => OTHER_NUMBER.test(run) || hasIndianNumber(run))
  )
}

/** Whether a text holds an email address or a phone number, in digits or spelled out. */
export function hasContactDetails(text: string): boolean {
  const plain = foldSpelling(text).replace(/\s+/g, ' ')
  return EMAIL.test(plain) || SPELLED_EMAIL.test(plain) || hasPhoneNumber(plain)
}
