import type { TFunction } from 'i18next'
import { degreesMissingFrom, type Losses, type LostDetail } from '@/domain/backups/restoring'
import type { Degree } from '@/domain/degrees/degree'
import { ownRules } from '@/domain/graduation/courseRules'
import { dayText } from '@/languages/dates'
import { deadlineTitle } from '@/languages/deadlineText'
import { degreeName, markText } from '@/languages/degreeText'
import { resultText } from '@/languages/examText'
import { pointsText } from '@/languages/graduationText'
import { plannedDetails } from '@/languages/plannedText'

function detailOf(t: TFunction, { degree: { plan, profile }, field }: LostDetail) {
  switch (field) {
    case 'rules':
      return { name: t('rules.title'), value: t('restore.ownRules', { count: ownRules(plan.rules).length }) }
    case 'finished':
      return { name: t('degrees.mark'), value: markText(t, plan.finished!) }
    case 'goal':
    case 'thesisPoints':
    case 'bonusPoints':
    case 'ungradedTotal':
      return { name: t(`graduation.${field}`), value: pointsText(t, plan[field]) }
    case 'gender':
      return { name: t('profile.field.gender'), value: t(`profile.gender.${profile.gender!}`) }
    case 'degreeType':
      return { name: t('profile.field.degreeType'), value: t(`profile.degreeType.${profile.degreeType!}`) }
    default:
      return { name: t(`profile.field.${field}`), value: String(profile[field]) }
  }
}

type Degrees = readonly Degree[]

export function lossGroups(t: TFunction, record: Degrees, { exams, planned, deadlines, details }: Losses) {
  const fates = ['lost', 'changed'] as const
  const allDeadlines = [...deadlines.lost, ...deadlines.changed]
  return [
    ...fates.map((fate) => ({
      title: t(`restore.${fate}`, { count: exams[fate].length }),
      items: exams[fate].map((exam) => ({ name: exam.name, value: resultText(t, exam) }))
    })),
    ...fates.map((fate) => ({
      title: t(`restore.${fate}Planned`, { count: planned[fate].length }),
      items: planned[fate].map((exam) => ({ name: exam.name, value: plannedDetails(t, exam) }))
    })),
    {
      title: t('restore.deadlines', { count: allDeadlines.length }),
      items: allDeadlines.map((item) => ({ name: deadlineTitle(t, item), value: dayText(t, item.by) }))
    },
    ...record.map(({ id }) => {
      const items = details.filter(({ degree }) => degree.id === id).map((lost) => detailOf(t, lost))
      const title = t('restore.details', { count: items.length })
      return { title: record.length > 1 ? `${degreeName(t, record, id)}: ${title}` : title, items }
    })
  ].filter(({ items }) => items.length > 0)
}

/** Repeats the worst losses beside the restore button, because the page that lists them all may be long. */
export function lossWarning(
  t: TFunction,
  record: Degrees,
  backup: Degrees,
  { exams, planned, details }: Losses
) {
  const degrees = record.length > 1 ? degreesMissingFrom(backup, record) : []
  const texts = [
    degrees[0] &&
      t('restore.lostDegrees', { count: degrees.length, name: degreeName(t, record, degrees[0].id) }),
    exams.lost.length > 0 && t('restore.lost', { count: exams.lost.length }),
    exams.changed.length > 0 && t('restore.changed', { count: exams.changed.length }),
    planned.lost.length > 0 && t('restore.lostPlanned', { count: planned.lost.length }),
    details.length > 0 && t('restore.details', { count: details.length })
  ].filter(Boolean)
  return texts.length > 0 && `${texts.slice(0, 3).join('. ')}.`
}
