import { listAccountIds } from '@saathi/queries/moderation'
import type { Services } from '../context'

/** A moderator hears nothing of a report about themselves: its timing could name the reporter. */
export async function tellModerators(
  { db, hub, settings }: Services,
  targetUserId: string,
): Promise<void> {
  const moderatorIds = await listAccountIds(db, settings.moderatorEmails)
  hub.changed(
    moderatorIds.filter((id) => id !== targetUserId),
    'moderation',
  )
}
