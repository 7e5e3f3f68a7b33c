export const safety = {
  block: 'Block',
  blockName: 'Block {{name}}',
  report: 'Report',
  reportName: 'Report {{name}}',
} as const
