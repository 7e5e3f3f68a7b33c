import type { Label } from './entry'

/** January first. `also` holds other spellings, as in `Entry`. */
export const MONTHS: (Label & { also?: string })[] = [
  { en: 'January', hi: 'जनवरी', also: 'janvari|janwari' },
  { en: 'February', hi: 'फ़रवरी', also: 'farvari|farwari|फ़ेब्रुअरी' },
  { en: 'March', hi: 'मार्च' },
  { en: 'April', hi: 'अप्रैल', also: 'अप्रेल|एप्रिल' },
  { en: 'May', hi: 'मई', also: 'mai|मे' },
  { en: 'June', hi: 'जून' },
  { en: 'July', hi: 'जुलाई', also: 'julai|जुलै' },
  { en: 'August', hi: 'अगस्त', also: 'agast|ऑगस्ट' },
  { en: 'September', hi: 'सितंबर', also: 'sitambar|सेप्टेंबर' },
  { en: 'October', hi: 'अक्टूबर', also: 'aktubar|अक्तूबर' },
  { en: 'November', hi: 'नवंबर', also: 'navambar' },
  { en: 'December', hi: 'दिसंबर', also: 'disambar' },
]
