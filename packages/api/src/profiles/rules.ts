import type { Country } from '@saathi/core/places/countries'
import { birthDateProblem } from '@saathi/core/profiles/age'
import type { AccountType, Disability } from '@saathi/core/profiles/codes'
import { Refusal } from '../refusal'

export function requireAdult(birthDate: string, country: Country): void {
  const problem = birthDateProblem(birthDate, country)
  if (problem) {
    throw new Refusal(problem === 'underage' ? 'underage' : 'invalid', { birthDate: problem })
  }
}

export function requireMemberForDisabilities(role: AccountType, disabilities?: Disability[]): void {
  if (role !== 'member' && disabilities?.length) {
    throw new Refusal('invalid', { disabilities: 'members_only' })
  }
}
