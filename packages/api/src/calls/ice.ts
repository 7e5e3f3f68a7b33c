import { createHmac } from 'node:crypto'
import type { IceSettings } from '@saathi/core/calls/schemas'
import { addMinutes, getUnixTime } from 'date-fns'
import type { Settings } from '../settings'

/** coturn checks the time only when a relay is set up, so a call may last longer than this. */
const CREDENTIAL_MINUTES = 10

/** A direct call shows each side the other's IP address, which a public server must not do. */
export function callMedia({ turn, publicUrl }: Settings): 'relayed' | 'direct' | 'off' {
  if (turn) return 'relayed'
  return publicUrl.startsWith('https:') ? 'off' : 'direct'
}

/** Credentials in the form of coturn's `use-auth-secret`. They name the call, and no person. */
export function iceSettings({ turn }: Settings, callId: string): IceSettings {
  if (!turn) return { iceServers: [], iceTransportPolicy: 'all' }
  const username = `${getUnixTime(addMinutes(new Date(), CREDENTIAL_MINUTES))}:${callId}`
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64')
  return { iceServers: [{ urls: turn.urls, username, credential }], iceTransportPolicy: 'relay' }
}
