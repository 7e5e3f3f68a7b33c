import { EventEmitter } from 'node:events'
import { server } from './routes'
import { idOf } from './samples'

type Sent = { event: string; payload: Record<string, unknown> }

/** Stands in for Socket.IO's client. It acknowledges every send, and replays what a test gives it. */
class InProcessSocket {
  private readonly heard = new EventEmitter().setMaxListeners(0)
  auth: (offer: (auth: { token: string }) => void) => void = () => {}
  connected = false
  active = false
  sent: Sent[] = []

  on(event: string, listener: (payload: unknown) => void): this {
    this.heard.on(event, listener)
    return this
  }

  off(event: string, listener: (payload: unknown) => void): this {
    this.heard.off(event, listener)
    return this
  }

  connect(): this {
    this.auth(({ token }) =>
      queueMicrotask(() => {
        this.connected = token === server.tokens.accessToken
        if (this.connected) this.replay('connect')
        else this.replay('connect_error', new Error('unauthorized'))
      }),
    )
    return this
  }

  disconnect(): this {
    const wasConnected = this.connected
    this.connected = false
    if (wasConnected) this.replay('disconnect', 'io client disconnect')
    return this
  }

  emit(event: string, payload: Sent['payload']): this {
    const count = this.sent.push({ event, payload })
    const ack = { clientId: payload.clientId, id: idOf(100 + count), seq: 2 }
    if (event === 'message:send') queueMicrotask(() => this.replay('message:ack', ack))
    return this
  }

  replay(event: string, payload?: unknown): void {
    this.heard.emit(event, payload)
  }
}

export const socket = new InProcessSocket()

export const io = (): InProcessSocket => socket
