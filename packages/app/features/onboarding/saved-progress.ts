import { createAccountStore } from '../../stores/account-storage'
import type { Progress } from './storable'

type SavedProgress = {
  progress: Progress | null
  /** The profile was sent, so it may exist on the server even if no answer came back. */
  wasSent: boolean
}

export const useSavedProgress = createAccountStore<SavedProgress>('onboarding', () => ({
  progress: null,
  wasSent: false,
}))

export function forgetProgress(): void {
  useSavedProgress.setState({ progress: null, wasSent: false })
}
