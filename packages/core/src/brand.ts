export const APP_NAME = { en: 'Saathi', hi: 'साथी' } as const
