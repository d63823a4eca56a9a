import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { IconButton } from '@/components/basics/IconButton'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { degreeFigures, degreeName, markText } from '@/languages/degreeText'
import { record, useRecord } from '@/store/record'
import { colors, space } from '@/theme'

type Props = {
  /** Follows a tap on the open degree. Opening another leads to its Home by itself. */
  onStay: () => void
  onEdit: (id: string) => void
  onStart: () => void
}

export function Degrees({ onStay, onEdit, onStart }: Props) {
  const { t } = useTranslation()
  const degrees = useRecord((state) => state.degrees)
  const openId = useRecord((state) => state.degreeId)
  return (
    <ScrollView style={styles.page} contentContainerStyle={[surfaces.content, styles.list]}>
      {degrees.map((degree) => {
        const { id, plan } = degree
        const name = degreeName(t, degrees, id)
        const status = [
          id === openId && t('degrees.open'),
          plan.finished && t('degrees.finishedWith', { mark: markText(t, plan.finished) })
        ].filter(Boolean)
        return (
          <View key={id} style={[surfaces.card, styles.card, id === openId && styles.open]}>
            <Tappable
              testID="degree-row"
              preventDoubleTap
              onPress={() => (id === openId ? onStay() : withErrorToast(record.openDegree(id)))}
              style={styles.summary}
            >
              <AppText font="rowTitle">{name}</AppText>
              <AppText font="meta" color="textSecondary">
                {degreeFigures(t, degree)}
              </AppText>
              {status.length > 0 && (
                <AppText font="meta" color="primary">
                  {status.join(' · ')}
                </AppText>
              )}
            </Tappable>
            <IconButton
              testID="degree-edit"
              label={t('degrees.edit', { name })}
              icon="create-outline"
              color="primary"
              size={20}
              preventDoubleTap
              onPress={() => onEdit(id)}
            />
          </View>
        )
      })}
      <Button testID="degree-add" look="tinted" icon="add" label={t('degrees.start')} onPress={onStart} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  list: { gap: space.tiles },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.tight },
  open: { borderColor: colors.primary, backgroundColor: colors.tint },
  summary: { flex: 1, gap: space.tight, padding: space.card, paddingRight: 0 }
})
