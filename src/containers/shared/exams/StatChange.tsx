import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import type { Stats } from '@/domain/exams/statistics'
import { spokenFigure, statText } from '@/languages/figures'
import { space } from '@/theme'

type FigureChange = { label: string; before: string; after: string }

type PanelProps = { testID: string; changes: FigureChange[]; remark?: string }

type Props = Omit<PanelProps, 'changes'> & {
  fields: (keyof Stats)[]
  before: Stats
  after: Stats
}

export function StatChange({ fields, before, after, ...panel }: Props) {
  const { t } = useTranslation()
  const changes = fields.map((field) => ({
    label: t(`stats.${field}`),
    before: statText(t, before, field),
    after: statText(t, after, field)
  }))
  return <ChangePanel {...panel} changes={changes} />
}

export function ChangePanel({ testID, changes, remark }: PanelProps) {
  const { t } = useTranslation()
  return (
    <View testID={testID} style={[surfaces.wrappingRow, surfaces.panel, styles.panel]}>
      {changes.map(({ label, before, after }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.beforeAfter', {
            label,
            before: spokenFigure(t, before),
            after: spokenFigure(t, after)
          })}
          style={styles.part}
        >
          <AppText font="meta" color="textSecondary">
            {label}
          </AppText>
          <AppText>
            {`${before} → `}
            <AppText font="section" color="primary">
              {after}
            </AppText>
          </AppText>
        </View>
      ))}
      {!!remark && (
        <AppText font="meta" color="textSecondary" style={styles.part}>
          {remark}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { minHeight: 52, alignItems: 'flex-start', alignContent: 'center', rowGap: space.tight },
  part: { flexGrow: 1, maxWidth: '100%' }
})
