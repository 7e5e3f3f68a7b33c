import type { Translation } from '../translation'

export const welcome: Translation<'welcome'> = {
  promise: 'दिव्यांग वयस्कों, उनके देखभालकर्ताओं और सहयोगियों के लिए दोस्त बनाने की जगह।',
  newHere: 'खाता नहीं है? जुड़ने के लिए साइन इन करें। उम्र 18 साल या ज़्यादा होनी चाहिए।',
}
