/** What the user should hear of. It never holds a message's text, which may name a disability. */
export type PushMessage = { userId: string; name: string } & (
  | { kind: 'message' | 'missedCall' | 'call' | 'accepted'; channelId: string }
  | { kind: 'request' }
)

/** The seam for a push service. The one that ships needs no vendor: see `createSocketGateway`. */
export type PushGateway = {
  /** Starts delivery to this device for the sign-in that `token` names. It may reject. */
  register(token: string): Promise<void>
  /** Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void
  unregister(): Promise<void>
}
