import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Words } from '@/components/basics/Words'
import type { InvalidRow } from '@/domain/csv/importExams'
import { invalidLineText } from '@/languages/importText'
import { colors, radii, space } from '@/theme'
import { excerpt } from '../excerpt'

export const InvalidLine = memo(function InvalidLine({ row }: { row: InvalidRow }) {
  const { t } = useTranslation()
  return (
    <View testID="import-invalid-row" accessible style={styles.line}>
      <Words font="control" color="error">
        {invalidLineText(row)}
      </Words>
      {row.error.column && (
        <Words font="meta" color="error">
          {t(`import.allowed.${row.error.column}`)}
        </Words>
      )}
      <Words font="meta" color="textSecondary">
        {excerpt(row.raw, 160)}
      </Words>
    </View>
  )
})

const styles = StyleSheet.create({
  line: {
    gap: space.tight,
    marginBottom: space.small,
    padding: space.medium,
    borderRadius: radii.input,
    backgroundColor: colors.errorPanel
  }
})
