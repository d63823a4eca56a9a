import type { Forecast } from '@/domain/graduation/forecast'
import { type Mark, reachesGoal } from '@/domain/graduation/mark'
import type { Plan } from '@/domain/graduation/plan'
import { LOWEST_AVERAGE } from '@/domain/graduation/search'
import { decimalText } from '@/languages/figures'
import { amountText, finalText } from '@/languages/graduationText'
import { i18n } from '@/languages/i18n'

const markText = (mark: Mark) => (mark.lodePossible ? i18n.t('graduation.lead.markLode') : finalText(mark))

/** The answer to "what will I graduate with, and what do I need?" */
export function leadSentence({ final, open, needed }: Forecast, plan: Plan): string {
  const { t } = i18n
  const goal = plan.goal === 'lode' ? t('graduation.lodeGoal') : plan.goal

  if (!open) {
    if (!final) return t('graduation.lead.empty')
    const mark = markText(final)
    if (plan.goal === null) return t('graduation.lead.final', { mark })
    return t(reachesGoal(final, plan.goal) ? 'graduation.lead.met' : 'graduation.lead.short', { mark, goal })
  }
  if (!needed)
    return t('graduation.lead.range', { low: markText(open.withAll18), high: markText(open.withAllLode) })
  if (needed.average === null) return t('graduation.lead.outOfReach', { goal, mark: markText(needed.mark) })

  return t(needed.average === LOWEST_AVERAGE ? 'graduation.lead.anyPass' : 'graduation.lead.needed', {
    aim: plan.goal === 'lode' ? t('graduation.lead.aimLode') : t('graduation.lead.aim', { goal }),
    average: decimalText(needed.average),
    amount:
      plan.rules.mean === 'weighted' ? amountText('credits', open.credits) : amountText('exams', open.count)
  })
}
