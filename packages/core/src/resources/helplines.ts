import type { Language } from '../languages'
import type { Country } from '../places/countries'

export type HelplinePurpose = 'emergency' | 'fraud' | 'mental_health' | 'legal'
export type Helpline = {
  country: Country
  name: Record<Language, string>
  number: string
  purpose: HelplinePurpose
}

/** Shipped inside the app, because they are needed most when there is no network. */
export const HELPLINES: readonly Helpline[] = [
  {
    country: 'IN',
    name: { en: 'Emergency Response Support System', hi: 'आपातकालीन सहायता सेवा' },
    number: '112',
    purpose: 'emergency',
  },
  {
    country: 'IN',
    name: { en: 'National Cyber Crime Helpline', hi: 'राष्ट्रीय साइबर अपराध हेल्पलाइन' },
    number: '1930',
    purpose: 'fraud',
  },
  {
    country: 'IN',
    name: { en: 'Tele MANAS', hi: 'टेली मानस' },
    number: '14416',
    purpose: 'mental_health',
  },
  {
    country: 'IN',
    name: { en: 'NALSA Legal Aid Helpline', hi: 'नालसा कानूनी सहायता हेल्पलाइन' },
    number: '15100',
    purpose: 'legal',
  },
  {
    country: 'US',
    name: { en: 'Emergency services', hi: 'आपातकालीन सेवाएँ' },
    number: '911',
    purpose: 'emergency',
  },
  {
    country: 'US',
    name: { en: 'Federal Trade Commission', hi: 'फ़ेडरल ट्रेड कमीशन' },
    number: '1-877-382-4357',
    purpose: 'fraud',
  },
  {
    country: 'US',
    name: { en: '988 Suicide & Crisis Lifeline', hi: '988 आत्महत्या रोकथाम और संकट हेल्पलाइन' },
    number: '988',
    purpose: 'mental_health',
  },
  {
    country: 'US',
    name: { en: 'ADA Information Line', hi: 'दिव्यांगता कानून (एडीए) जानकारी लाइन' },
    number: '1-800-514-0301',
    purpose: 'legal',
  },
]

export function findHelpline(country: Country, purpose: HelplinePurpose): Helpline | undefined {
  return HELPLINES.find((line) => line.country === country && line.purpose === purpose)
}
