import { type Card, DELETED_USER_NAME, type Person } from '@saathi/core/people/schemas'
import { distanceBand } from '@saathi/core/places/distance'
import { ageOn, todayIn } from '@saathi/core/profiles/age'
import type { Interest } from '@saathi/core/profiles/codes'
import type { PersonRow } from '@saathi/queries/people'

/** The profile that someone looks through: their own, or a ward's. */
export type Perspective = Pick<PersonRow, 'profile' | 'user'>

export function isWard({ profile }: Perspective): boolean {
  return profile.id !== profile.userId
}

export function photoUrl({ profile }: Perspective, size: 'card' | 'large'): string | null {
  return profile.photoId && `/api/photos/${profile.photoId}/${size}`
}

export function sharedInterests(person: Perspective, reader: Perspective): Interest[] {
  return person.profile.interests.filter((code) => reader.profile.interests.includes(code))
}

/** Only for a person whom the reader may see. */
export function toCard(person: Perspective, reader: Perspective): Card {
  const { profile, user } = person
  return {
    id: profile.id,
    userId: user.id,
    displayName: profile.displayName,
    role: isWard(person) ? 'member' : user.role,
    age: ageOn(profile.birthDate, todayIn(user.country)),
    distanceBand: distanceBand(reader.user, user),
    verified: user.verified && !isWard(person),
    managedByCaregiver: isWard(person),
    photoUrl: photoUrl(person, 'card'),
    sharedInterests: sharedInterests(person, reader),
  }
}

/** Safe for anyone: of a person whom the reader may not see, it keeps the name alone. */
export function toPerson(person: PersonRow): Person {
  const { profile, user, isVisible, isDeleted } = person
  const isNamedWard = isWard(person) && !isDeleted
  return {
    id: profile.id,
    userId: user.id,
    displayName: isDeleted ? DELETED_USER_NAME : profile.displayName,
    managedByCaregiver: isNamedWard,
    caregiverName: isNamedWard ? person.ownerName : null,
    verified: isVisible && user.verified && !isWard(person),
    photoUrl: isVisible ? photoUrl(person, 'card') : null,
    hasProfile: isVisible,
    deleted: isDeleted,
  }
}
