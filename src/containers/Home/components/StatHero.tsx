import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Hero } from '@/components/layout/Hero'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { DEGREE_SCALE } from '@/domain/exams/statistics'
import { StatButton, type LeadProps } from './StatButton'

export function StatHero({ lead, ...props }: LeadProps) {
  const { t } = useTranslation()
  const figures = [
    { field: lead.mean, scale: GRADE_RANGE.max },
    { field: lead.base, scale: DEGREE_SCALE }
  ]
  return (
    <Hero>
      {figures.map(({ field, scale }) => (
        <StatButton key={field} {...props} field={field} inHero style={styles.figure}>
          <AppText font="meta" color="onPrimary">
            {t('home.outOf', { scale })}
          </AppText>
        </StatButton>
      ))}
    </Hero>
  )
}

const styles = StyleSheet.create({
  figure: { gap: 2 }
})
