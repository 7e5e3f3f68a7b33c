import { toCell } from '@saathi/core/places/distance'
import { ageOn, MIN_AGE, todayIn } from '@saathi/core/profiles/age'
import { createUserRoute, getMeRoute, getProfileRoute } from '@saathi/core/profiles/routes'
import type { User } from '@saathi/core/profiles/schemas'
import { type AccountRow, updateAccount } from '@saathi/queries/accounts'
import { findPerson } from '@saathi/queries/people'
import { PLACES } from '@saathi/queries/places'
import { changeUser, findUser, insertProfile, insertUser } from '@saathi/queries/users'
import { utcToday } from '../auth/authenticate'
import type { Context } from '../context'
import { loadActing } from '../people/acting'
import { Refusal } from '../refusal'
import { loadUser } from './load-user'
import { toProfile } from './present'

export function registerProfiles(context: Context): void {
  const { serve, db } = context

  const requireUser = async (account: AccountRow): Promise<User> => {
    const user = await loadUser(context, account)
    if (!user) throw new Refusal('onboarding_required')
    return user
  }

  serve(createUserRoute, async ({ body, caller: { account } }) => {
    const { id } = account
    const { role, country, placeId, geo, language, ...profile } = body
    const today = todayIn(country)
    if (ageOn(body.birthDate, today) < MIN_AGE) throw new Refusal('underage')
    const place = PLACES.get(placeId)
    if (place?.country !== country) throw new Refusal('invalid', { placeId: 'unknown_value' })
    const cell = geo ? toCell(geo) : place.centre

    await changeUser(db, id, async (tx) => {
      if (await findUser(tx, id)) return
      await updateAccount(tx, id, { language })
      await insertUser(tx, { id, role, country, placeId, ...cell, activeOn: utcToday() })
      await insertProfile(tx, { ...profile, id, userId: id, ageCheckedOn: today })
    })
    return requireUser({ ...account, language })
  })

  serve(getMeRoute, ({ caller }) => requireUser(caller.account))

  serve(getProfileRoute, async ({ params, query, viewer }) => {
    const person = await findPerson(db, viewer.id, params.id)
    if (!person?.isVisible) throw new Refusal('not_found')
    return toProfile(person, await loadActing(db, viewer.id, query.actingForWardId), null)
  })
}
