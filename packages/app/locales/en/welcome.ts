export const welcome = {
  promise: 'A place for adults with disabilities, their caregivers and supporters to make friends.',
  newHere: 'New here? Sign in to join. You must be 18 or over.',
} as const
