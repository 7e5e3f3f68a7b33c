import { COUNTRIES } from '@saathi/core/places/countries'
import { todayIn } from '@saathi/core/profiles/age'
import { DISABILITIES, INTERESTS, TALK_PREFERENCES } from '@saathi/core/profiles/codes'
import { findAccountByEmail, findOrCreateAccount } from '@saathi/queries/accounts'
import { PLACES } from '@saathi/queries/places'
import { changeUser, insertProfile, insertUser } from '@saathi/queries/users'

const CITIES_PER_COUNTRY = 10
const SAMPLES_PER_CITY = 18
const NAMES = {
  IN: {
    woman: ['Asha', 'Meera', 'प्रिया', 'Farah', 'Lakshmi', 'सीमा', 'Gurleen'],
    man: ['Ravi', 'Imran', 'अमित', 'Karthik', 'Joseph', 'मोहन', 'Dev'],
  },
  US: {
    woman: ['Maya', 'Grace', 'Sofia', 'Keisha', 'Hannah', 'Lin', 'Nora'],
    man: ['Ben', 'Marcus', 'Diego', 'Sam', 'Tom', 'Omar', 'Eli'],
  },
}
const BIO =
  'This is a sample profile, not a real person.\nयह एक नमूना प्रोफ़ाइल है, कोई असली व्यक्ति नहीं।'
export const sampleEmail = (number) => `sample${number}@example.org`
export const SAMPLE_CITIES = COUNTRIES.flatMap((country) =>
  [...PLACES.values()]
    .filter((place) => place.country === country)
    .sort((a, b) => b.population - a.population)
    .slice(0, CITIES_PER_COUNTRY),
)
/** Steps through a list by a prime, which varies the samples and gives the same ones each time. */
function pick(items, number, count) {
  return [
    ...new Set(
      Array.from({ length: count }, (_, at) => items[(number * 13 + at * 17) % items.length]),
    ),
  ]
}
function roleOf(number) {
  if (number % 7 === 0) return 'caregiver'
  return number % 11 === 0 ? 'supporter' : 'member'
}
async function addSample(db, number, city) {
  const { country, centre } = city
  const today = todayIn(country)
  const role = roleOf(number)
  const profileOf = (seed, age, hasDisabilities) => {
    const gender = seed % 2 === 0 ? 'woman' : 'man'
    return {
      displayName: `${pick(NAMES[country][gender], seed, 1)} (Sample ${number})`,
      birthDate: `${Number(today.slice(0, 4)) - age}-01-01`,
      ageCheckedOn: today,
      gender,
      interests: pick(INTERESTS, seed, 4 + (seed % 5)),
      disabilities: hasDisabilities ? pick(DISABILITIES, seed, 1 + (seed % 2)) : [],
      talkPreferences: hasDisabilities ? pick(TALK_PREFERENCES, seed, seed % 3) : [],
      lookingFor: seed % 5 === 0 && role === 'member' ? 'both' : 'friends',
      bio: BIO,
    }
  }
  // Most are in town, and some a band or two away.
  const reach = [2, 2, 12, 12, 45][number % 5] ?? 0
  const { id } = await findOrCreateAccount(db, sampleEmail(number), 'en')
  await changeUser(db, id, async (tx) => {
    await insertUser(tx, {
      id,
      role,
      country,
      placeId: city.id,
      latCell: centre.latCell + Math.round(reach * Math.sin(number)),
      lngCell: centre.lngCell + Math.round(reach * Math.cos(number)),
      activeOn: today,
    })
    const age = (role === 'caregiver' ? 45 : 19) + ((number * 7) % 31)
    await insertProfile(tx, { ...profileOf(number, age, role === 'member'), id, userId: id })
    if (role === 'caregiver')
      await insertProfile(tx, { ...profileOf(number + 1, age - 26, true), userId: id })
  })
}
/** Adds the samples unless they are there, and gives their number. */
export function addSampleProfiles(db) {
  const cities = SAMPLE_CITIES.flatMap((city) => Array(SAMPLES_PER_CITY).fill(city))
  return db.transaction(async (tx) => {
    if (await findAccountByEmail(tx, sampleEmail(2))) return cities.length
    for (const [at, city] of cities.entries()) await addSample(tx, at + 1, city)
    return cities.length
  })
}
