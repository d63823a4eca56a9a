import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Stack } from '@/components/layout/Boxes'
import type { DegreeValues } from '@/domain/degrees/degree'
import { isUntouched } from '@/domain/graduation/plan'
import { fullName, isProfileEmpty } from '@/domain/profile/profile'
import { markText } from '@/languages/degreeText'
import { leadingMeanText } from '@/languages/figures'
import { sizeText } from '@/languages/graduationText'

export function DegreeContents({ name, degree }: { name?: string; degree: DegreeValues }) {
  const { t } = useTranslation()
  const { exams, profile, plan } = degree
  const lines = [
    sizeText(t, exams),
    leadingMeanText(t, exams, plan),
    isProfileEmpty(profile)
      ? t('restore.noProfile')
      : [t('tabs.Profile'), fullName(profile)].filter(Boolean).join(': '),
    isUntouched(plan) ? t('restore.noPlan') : t('restore.plan', { count: plan.planned.length }),
    plan.deadlines.length > 0 && t('degrees.deadlines', { count: plan.deadlines.length }),
    plan.finished && t('degrees.finishedWith', { mark: markText(t, plan.finished) })
  ]
  return (
    <Stack gap="tight">
      {name && <AppText font="rowTitle">{name}</AppText>}
      {lines.filter(Boolean).map((line, index) => (
        <AppText key={index} numberOfLines={3}>
          {line}
        </AppText>
      ))}
    </Stack>
  )
}
