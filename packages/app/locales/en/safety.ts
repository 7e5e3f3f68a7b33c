export const safety = {
  block: 'Block',
  blockName: 'Block {{name}}',
  menuName: 'Block or report {{name}}',
  report: 'Report',
  reportName: 'Report {{name}}',
} as const
