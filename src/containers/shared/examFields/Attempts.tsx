import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import type { Attempt } from '@/domain/exams/attempt'
import { attemptText } from '@/languages/plannedText'

type Props = { attempts: readonly Attempt[]; onRemove: (attempt: Attempt) => void }

export function Attempts({ attempts, onRemove }: Props) {
  const { t } = useTranslation()
  if (attempts.length === 0) return null
  return (
    <View>
      <SectionTitle>{t('sitting.attempts')}</SectionTitle>
      {attempts.map((attempt) => (
        <View key={JSON.stringify(attempt)} testID="attempt" style={styles.row}>
          <AppText style={surfaces.fill}>{attemptText(t, attempt)}</AppText>
          <IconButton
            testID="remove-attempt"
            label={t('sitting.removeAttempt', { attempt: attemptText(t, attempt) })}
            icon="close-circle"
            color="textSecondary"
            size={20}
            preventDoubleTap
            onPress={() => onRemove(attempt)}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' }
})
