export const profiles = {
  person: {
    deleted: 'Deleted user',
    age: '{{age}} years old',
    verified: 'Verified',
    notVerified: 'Not verified',
    managed: 'Managed by caregiver',
    shared_one: '{{count}} shared interest',
    shared_other: '{{count}} shared interests',
  },
  role: { member: 'Member', caregiver: 'Caregiver', supporter: 'Supporter' },
  distance: {
    under_5: 'under 5 km',
    under_25: 'under 25 km',
    under_100: 'under 100 km',
    farther: 'farther than 100 km',
  },
  distanceWithMiles: {
    under_5: 'under 5 km (about 3 miles)',
    under_25: 'under 25 km (about 15 miles)',
    under_100: 'under 100 km (about 60 miles)',
    farther: 'farther than 100 km (about 60 miles)',
  },
} as const
