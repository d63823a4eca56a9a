import type { TFunction } from 'i18next'
import type { Forecast } from '@/domain/graduation/forecast'
import { type Mark, reachesGoal } from '@/domain/graduation/mark'
import type { Plan } from '@/domain/graduation/plan'
import { LOWEST_AVERAGE } from '@/domain/graduation/search'
import { decimalText } from '@/languages/figures'
import { amountText, finalText } from '@/languages/graduationText'

const markText = (t: TFunction, mark: Mark) =>
  mark.lodePossible ? t('graduation.lead.markLode') : finalText(mark)

/** The answer to "what will I graduate with, and what do I need?" */
export function leadSentence(t: TFunction, { final, open, needed }: Forecast, plan: Plan): string {
  const goal = plan.goal === 'lode' ? t('graduation.lodeGoal') : plan.goal

  if (!open) {
    if (!final) return t('graduation.lead.empty')
    const mark = markText(t, final)
    if (plan.goal === null) return t('graduation.lead.final', { mark })
    return t(reachesGoal(final, plan.goal) ? 'graduation.lead.met' : 'graduation.lead.short', { mark, goal })
  }
  if (!needed)
    return t('graduation.lead.range', {
      low: markText(t, open.withAll18),
      high: markText(t, open.withAllLode)
    })
  if (needed.average === null)
    return t('graduation.lead.outOfReach', { goal, mark: markText(t, needed.mark) })

  return t(needed.average === LOWEST_AVERAGE ? 'graduation.lead.anyPass' : 'graduation.lead.needed', {
    aim: plan.goal === 'lode' ? t('graduation.lead.aimLode') : t('graduation.lead.aim', { goal }),
    average: decimalText(t, needed.average),
    amount:
      plan.rules.mean === 'weighted'
        ? amountText(t, 'credits', open.credits)
        : amountText(t, 'exams', open.count)
  })
}
