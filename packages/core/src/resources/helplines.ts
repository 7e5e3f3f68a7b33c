import type { Country } from '../places/countries'

export type HelplinePurpose = 'emergency' | 'fraud' | 'mental_health' | 'legal'
export type Helpline = { country: Country; name: string; number: string; purpose: HelplinePurpose }

/** Shipped inside the app, because they are needed most when there is no network. */
export const HELPLINES: readonly Helpline[] = [
  { country: 'IN', name: 'Emergency Response Support System', number: '112', purpose: 'emergency' },
  { country: 'IN', name: 'National Cyber Crime Helpline', number: '1930', purpose: 'fraud' },
  { country: 'IN', name: 'Tele MANAS', number: '14416', purpose: 'mental_health' },
  { country: 'IN', name: 'NALSA Legal Aid Helpline', number: '15100', purpose: 'legal' },
  { country: 'US', name: 'Emergency services', number: '911', purpose: 'emergency' },
  { country: 'US', name: 'Federal Trade Commission', number: '1-877-382-4357', purpose: 'fraud' },
  { country: 'US', name: '988 Suicide & Crisis Lifeline', number: '988', purpose: 'mental_health' },
  { country: 'US', name: 'ADA Information Line', number: '1-800-514-0301', purpose: 'legal' },
]
