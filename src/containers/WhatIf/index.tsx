import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Button, IconButton } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { surfaces } from '@/components/layout/Boxes'
import { TitleBar } from '@/components/layout/TitleBar'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { isTried } from '@/domain/graduation/whatIf'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { soonestFirst } from '@/domain/planned/sittings'
import { useRowHeights } from '@/hooks/useRowHeights'
import { record, useRecord } from '@/store/record'
import { space, useLargeText } from '@/theme'
import { TriedEffect } from './TriedEffect'
import { TriedRow } from './TriedRow'

const ROWS_IN_SIGHT = 8
const ROW_HEIGHT = 80

const idOf = ({ id }: PlannedExam) => id

export function WhatIf() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const planned = useRecord((state) => state.plan.planned)
  const rows = soonestFirst(planned).filter(({ graded }) => graded)
  // A new list forgets the text in its fields that is no grade yet.
  const [clearings, setClearings] = useState(0)
  // With large text the card would leave the rows no room, so it scrolls with them.
  const hasLargeText = useLargeText()
  const { getItemLayout, measureRow, measureHeader } = useRowHeights(idOf, ROW_HEIGHT)

  async function clear() {
    if (await withErrorToast(record.clearTriedGrades())) setClearings(clearings + 1)
  }

  const clearProps = { testID: 'what-if-clear', label: t('whatIf.clear'), onPress: clear }
  // A large word would leave the title no room.
  const clearButton = hasLargeText ? (
    <IconButton {...clearProps} icon="refresh-outline" color="text" size={22} />
  ) : (
    <Button {...clearProps} look="bare" />
  )

  return (
    <>
      <TitleBar title={t('whatIf.title')} action={rows.some(isTried) && clearButton} />
      {rows.length > 0 && !hasLargeText && (
        <View style={styles.pinned}>
          <TriedEffect />
        </View>
      )}
      <FlatList
        key={clearings}
        data={rows}
        getItemLayout={getItemLayout}
        renderItem={({ item }) => (
          <View
            onLayout={({ nativeEvent }) => measureRow(item, nativeEvent.layout.height)}
            style={styles.item}
          >
            <TriedRow exam={item} />
          </View>
        )}
        initialNumToRender={ROWS_IN_SIGHT}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[surfaces.content, styles.list]}
        ListHeaderComponent={
          rows.length > 0 && hasLargeText ? (
            <View onLayout={measureHeader} style={styles.item}>
              <TriedEffect />
            </View>
          ) : null
        }
        ListFooterComponent={rows.length > 0 ? <Caption centred>{t('whatIf.note')}</Caption> : null}
        ListEmptyComponent={
          <Message
            testID="no-tries"
            picture="flask-outline"
            title={t('whatIf.empty')}
            text={t('whatIf.emptyHint')}
          >
            <Button
              testID="what-if-add"
              icon="add"
              label={t('planned.add')}
              onPress={() => navigate('PlannedExam')}
            />
          </Message>
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.gutter, paddingTop: space.medium },
  // FlatList does not count a gap in its rows' heights, and would stop short of the last ones.
  list: { paddingTop: space.medium, gap: 0 },
  item: { paddingBottom: space.tiles }
})
