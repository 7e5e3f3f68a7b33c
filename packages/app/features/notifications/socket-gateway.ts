import type { Card, Person } from '@saathi/core/people/schemas'
import type { ServerEvents } from '@saathi/core/realtime/events'
import { currentSignIn } from '../../stores/session'
import { socket } from '../../utils/socket'
import { onIncomingMessage } from '../chat/engine/actions'
import type { PushGateway, PushMessage } from './push-gateway'

function from({ userId, displayName }: Card | Person): { userId: string; name: string } {
  return { userId, name: displayName }
}

/** Delivers what the open socket hears, so an app that is closed gets nothing. */
export function createSocketGateway(): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>()
  let registeredId: string | undefined
  let stopHearingMessages: (() => void) | undefined

  function deliver(message: PushMessage): void {
    if (registeredId !== currentSignIn()?.accountId) return
    for (const handler of handlers) handler(message)
  }

  const onRequest = ({ card }: ServerEvents['request:new']): void =>
    deliver({ kind: 'request', ...from(card) })
  const onAccepted = ({ card, channelId }: ServerEvents['request:accepted']): void =>
    deliver({ kind: 'accepted', channelId, ...from(card) })
  const onCall = ({ person, channelId }: ServerEvents['call:incoming']): void =>
    deliver({ kind: 'call', channelId, ...from(person) })

  return {
    async register(accountId) {
      registeredId = accountId
      socket
        .on('request:new', onRequest)
        .on('request:accepted', onAccepted)
        .on('call:incoming', onCall)
      stopHearingMessages = onIncomingMessage(({ message: { kind, channelId }, sender }) =>
        deliver({ kind: kind === 'text' ? 'message' : 'missedCall', channelId, ...from(sender) }),
      )
    },
    onMessage(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
    async unregister() {
      socket
        .off('request:new', onRequest)
        .off('request:accepted', onAccepted)
        .off('call:incoming', onCall)
      stopHearingMessages?.()
    },
  }
}
