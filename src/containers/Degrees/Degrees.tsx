import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { ActionCard } from '@/components/basics/ActionCard'
import { Button } from '@/components/basics/Button'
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
          <ActionCard
            key={id}
            testID="degree-row"
            title={name}
            details={degreeFigures(t, degree)}
            status={status.join(' · ')}
            tinted={id === openId}
            onPress={() => (id === openId ? onStay() : withErrorToast(record.openDegree(id)))}
            action={{
              testID: 'degree-edit',
              label: t('degrees.edit', { name }),
              icon: 'create-outline',
              onPress: () => onEdit(id)
            }}
          />
        )
      })}
      <Button testID="degree-add" look="tinted" icon="add" label={t('degrees.start')} onPress={onStart} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  list: { gap: space.tiles }
})
