import type { Translation } from '../translation'

export const safety: Translation<'safety'> = {
  block: 'ब्लॉक करें',
  blockName: '{{name}} को ब्लॉक करें',
  menuName: '{{name}} को ब्लॉक या रिपोर्ट करें',
  report: 'रिपोर्ट करें',
  reportName: '{{name}} को रिपोर्ट करें',
}
