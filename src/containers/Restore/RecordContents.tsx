import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { statsOf } from '@/domain/exams/statistics'
import { isUntouched } from '@/domain/graduation/plan'
import { fullName, isProfileEmpty } from '@/domain/profile/profile'
import { leadingMeanText } from '@/languages/figures'
import type { Backup } from '@/services/storage/backupFile'
import { space } from '@/theme'

type Props = { testID: string; title: string; contents: Omit<Backup, 'createdAt'> }

/** Enough of a record to tell it from another. */
export function RecordContents({ testID, title, contents: { exams, profile, plan } }: Props) {
  const { t } = useTranslation()
  const lines = [
    `${t('common.exams', { count: exams.length })} · ${t('common.credits', { count: statsOf(exams).totalCredits })}`,
    leadingMeanText(t, exams, plan),
    isProfileEmpty(profile)
      ? t('restore.noProfile')
      : [t('tabs.Profile'), fullName(profile)].filter(Boolean).join(': '),
    isUntouched(plan) ? t('restore.noPlan') : t('restore.plan', { count: plan.planned.length })
  ]
  return (
    <View testID={testID} style={[surfaces.card, styles.card]}>
      <SectionTitle>{title}</SectionTitle>
      {lines.map(
        (line, index) =>
          line && (
            <AppText key={index} numberOfLines={3}>
              {line}
            </AppText>
          )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.small }
})
