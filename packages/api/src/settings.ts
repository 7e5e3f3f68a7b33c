export type Settings = {
  /** The address people use, with no trailing slash. */
  publicUrl: string
  /** How many proxies stand in front. Only then is X-Forwarded-For believed. */
  trustedProxies: number
  /** The exported web app. */
  webDir: string
  contactEmail?: string
  /** The phone apps that may use this domain's passkeys. */
  iosAppId?: string
  androidApp?: { id: string; certificates: string[] }
  moderatorEmails: string[]
  turn?: { urls: string[]; secret: string }
}
