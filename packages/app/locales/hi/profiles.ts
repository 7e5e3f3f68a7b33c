import type { Translation } from '../translation'

export const profiles: Translation<'profiles'> = {
  person: {
    deleted: 'हटाया गया खाता',
    age: 'उम्र {{age}} साल',
    verified: 'सत्यापित',
    notVerified: 'सत्यापित नहीं',
    managed: 'देखभालकर्ता द्वारा संचालित',
    shared_one: '{{count}} साझा रुचि',
    shared_other: '{{count}} साझा रुचियाँ',
  },
  role: { member: 'सदस्य', caregiver: 'देखभालकर्ता', supporter: 'सहयोगी' },
  distance: {
    under_5: '5 किमी से कम',
    under_25: '25 किमी से कम',
    under_100: '100 किमी से कम',
    farther: '100 किमी से दूर',
  },
  distanceWithMiles: {
    under_5: '5 किमी से कम (लगभग 3 मील)',
    under_25: '25 किमी से कम (लगभग 15 मील)',
    under_100: '100 किमी से कम (लगभग 60 मील)',
    farther: '100 किमी से दूर (लगभग 60 मील)',
  },
}
