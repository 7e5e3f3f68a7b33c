import type { ClientListeners, ServerListeners } from '@saathi/core/realtime/events'
import { io, type Socket } from 'socket.io-client'
import { SERVER_URL } from './server-url'

/**
 * The app's one socket. Listeners may be added at any time and outlive reconnects; the signed-in
 * provider connects and closes it.
 */
export const socket: Socket<ServerListeners, ClientListeners> = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: 15_000,
})
