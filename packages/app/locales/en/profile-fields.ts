export const profileFields = {} as const
