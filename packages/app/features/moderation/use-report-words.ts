import type { Report } from '@saathi/core/moderation/schemas'
import { usePersonWords } from '../../components/use-person-words'
import { useCalendar } from '../chat/use-calendar'

type ReportWords = { targetName: (report: Report) => string; when: (instant: string) => string }

export function useReportWords(): ReportWords {
  const { name } = usePersonWords()
  const calendar = useCalendar()
  return {
    // The copy comes first, so that a new name or a deletion does not hide who was reported.
    targetName: ({ evidence, target }) => evidence.profile?.displayName || name(target),
    when: (instant) => `${calendar.longDate(instant)}, ${calendar.time(instant)}`,
  }
}
