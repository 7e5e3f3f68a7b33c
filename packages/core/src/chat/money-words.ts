// Pieces of patterns over folded text, in English, Hindi and Hindi in Latin letters.

const anyOf = (...lists: string[]): string => `(?:${lists.join('|')})`

export const MONEY = anyOf(
  'money|cash|funds|dollars?|bucks|rupees?|rs|inr|usd|loan|bitcoin|crypto|\\d+k|\\d{3,}',
  'p(?:ai|e|ay)s(?:a|e|ey|o|on)|rupa?(?:y|ye|ya|iye|yon)|udha?ar|karza?|haz?j?a?ar|lakh|raqam',
  'पैस(?:ा|े|ों|ो)|र[ुू]प(?:या|ये|ए|यों)|रु|उधार|कर्ज|हजार|लाख|रकम|आर्थिक',
  '(?:gift|steam|itunes|google play|prepaid) ?cards?|vouchers?|गिफ्ट कार्ड',
)

export const BILL = anyOf(
  'bills?|rent|fees?|charges?|emi|recharge|kiraya',
  'बिल|किराया|फीस|शुल्क|रिचार्ज',
)

export const PAYMENT_APP = anyOf(
  'venmo|zelle|paypal|cash ?app|g ?pay|google pay|paytm|phone ?pe|upi|recharge',
  'गूगल पे|पेटीएम|फोन ?पे|यूपीआई|रिचार्ज',
)

export const SECRET = anyOf(
  'otp|cvv|password|one time (?:code|pin)|(?:verification|security|login|sms|digit) code',
  '(?:upi|atm|bank|card) pin|(?:card|account|bank) (?:number|details)',
  'code (?:that|you|i sent|aa?ya)|jo code',
  'ओ ?टी ?पी|पासवर्ड|(?:यूपीआई|एटीएम) पिन|कोड आया|जो कोड',
)

/** What comes before an English verb to make it a request: nothing at all, or one of these. */
export const ASKING = anyOf(
  '^| (?:please|pls|plz|kindly|just|and|then|so)',
  ' (?:can|could|would|will) (?:you|u)(?: maybe| possibly| be able to)?',
  ' (?:you|u)(?: only| just| first)? (?:need to|have to|must|should|will)| (?:need|want) (?:you|u) to',
)

export const GIVE_EN =
  'send|lend|loan|give|wire|transfer|deposit|pay|spare|spot|buy|get|donate|invest'
export const TELL_EN = 'tell|send|share|read|give|forward|text|enter'

/** The helping verb that makes a Hindi stem a request: भेज दो, भेज सकते, "kar dena". */
const PLEASE = anyOf(
  ' ?(?:do|de|dena|dijiye|dijie|doge|dogi|denge|sa?kt[aei]|sakoge|paoge)',
  ' ?(?:दो|दे|दें|देना|दीजि(?:ए|ये)|दोगे|दोगी|देंगे|सकत[ाेी]|सकोगे|पाओगे)',
)
const ORDER = '(?:o|iye|ie|na|en|oge|ogi|ो|ओ|िए|िये|इए|इये|ना|ें|एं|ोगे|ोगी)'
/** "दे रहा" and "देना है" tell of something. They ask for nothing. */
const NOT_TELLING =
  '(?! (?:hai|h|tha|padta|rah[aei]|diy[ae]|di|chahiye|है|था|पडता|रह[ाेी]|दिया|दिए|दी|चाहिए) )'

const requestOf = (stems: string): string => `(?:${stems})(?:${PLEASE}|${ORDER})${NOT_TELLING}`

export const DO_HI = anyOf(requestOf('ka?r|ka?r[vw]?a|कर|करा|करवा'), 'kijiye|कीजि(?:ए|ये)')
export const PAY_HI = requestOf('bhar|chuka|jama ka?r|भर|चुका|जमा कर')
export const GIVE_HI = anyOf(
  requestOf('bhej|bhijwa|de|da?al|dila|(?:send|transfer|pay) ka?r|भेज|भिजवा|दे|डाल|दिला|ट्रांसफर कर'),
  'bhej $|dijiye|doge|dogi|dene honge|mil sa?kt[ae]|दीजि(?:ए|ये)|दोगे|दोगी|देने होंगे|मिल सकत[ाे]',
  `(?:madad|help|मदद) ${DO_HI}`,
  PAY_HI,
)
export const TELL_HI = anyOf(
  requestOf('ba?ta|bhej|de|bol|(?:send|share) ka?r|बता|भेज|दे|बोल|शेयर कर'),
  'bhej|bata|kya (?:hai|aaya)|क्या (?:है|आया)|दीजि(?:ए|ये)',
)
export const NEED_HI = anyOf('chahi?y?e|चाहि(?:ए|ये)', '(?:ki|की) (?:\\S+ )?(?:[zj]aru?o*rat|जरूरत)')

export const REFUSAL = "never|not|don'?t|mat|nahi|nahin|nhi|मत|नहीं"
