export type Sender = { userId: string; name: string; isWard: boolean }

/** What the user should hear of. It never holds a message's text, which may name a disability. */
export type Alert = Sender &
  (
    | { kind: 'message' | 'missedCall' | 'accepted'; channelId: string }
    | { kind: 'request' }
    | { kind: 'call' }
  )

export type PushMessage = Alert | { kind: 'ringStopped' }

/** The seam for a push service. The one that ships needs no vendor: see `createSocketGateway`. */
export type PushGateway = {
  /** Starts delivery to this device for the sign-in that `token` names. It may reject. */
  register(token: string): Promise<void>
  /** Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void
  unregister(): Promise<void>
}
