import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Stats } from '@/domain/statistics'
import { spokenStat, statText } from '@/languages/figures'
import { colors, radii, space } from '@/theme'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'

type Props = { testID: string; fields: (keyof Stats)[]; before: Stats; after: Stats; remark?: string }

/** Statistics before and after a change that has not been made yet. */
export function StatChange({ testID, fields, before, after, remark }: Props) {
  const { t } = useTranslation()
  return (
    <View testID={testID} style={[surfaces.wrappingRow, styles.panel]}>
      {fields.map((field) => {
        const label = t(`stats.${field}`)
        const spoken = { label, before: spokenStat(before, field), after: spokenStat(after, field) }
        return (
          <View
            key={field}
            accessible
            role="group"
            aria-label={t('common.beforeAfter', spoken)}
            style={styles.part}
          >
            <AppText font="meta" color="textSecondary">
              {label}
            </AppText>
            <AppText>
              {`${statText(before, field)} → `}
              <AppText font="section" color="primary">
                {statText(after, field)}
              </AppText>
            </AppText>
          </View>
        )
      })}
      {remark && (
        <AppText font="meta" color="textSecondary" style={styles.part}>
          {remark}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 52,
    alignItems: 'center',
    alignContent: 'center',
    rowGap: space.tight,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radii.button,
    backgroundColor: colors.tint
  },
  part: { flexGrow: 1, maxWidth: '100%' }
})
