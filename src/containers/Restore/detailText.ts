import type { TFunction } from 'i18next'
import type { LostDetail } from '@/domain/backups/restoring'
import { ownRules } from '@/domain/graduation/plan'
import { markText } from '@/languages/degreeText'
import { pointsText } from '@/languages/graduationText'

/** Words a detail that a restore would lose, and its present value. */
export function detailText(t: TFunction, { degree, field }: LostDetail): [label: string, value: string] {
  const { plan, profile } = degree
  switch (field) {
    case 'rules':
      return [t('restore.detail.rules'), t('restore.ownRules', { count: ownRules(plan.rules).length })]
    case 'finished':
      return [t('degrees.mark'), markText(t, plan.finished!)]
    case 'goal':
    case 'thesisPoints':
    case 'bonusPoints':
    case 'ungradedTotal':
      return [t(`restore.detail.${field}`), pointsText(t, plan[field])]
    case 'gender':
      return [t('profile.field.gender'), t(`profile.gender.${profile.gender!}`)]
    case 'degreeType':
      return [t('profile.field.degreeType'), t(`profile.degreeType.${profile.degreeType!}`)]
    default:
      return [t(`profile.field.${field}`), String(profile[field])]
  }
}
