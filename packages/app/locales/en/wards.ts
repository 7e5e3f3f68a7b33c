export const wards = {} as const
