import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Row, surfaces } from '@/components/layout/Boxes'
import type { Attempt } from '@/domain/exams/attempt'
import { attemptText } from '@/languages/plannedText'

type Props = { attempts: readonly Attempt[]; onRemove?: (attempt: Attempt) => void }

export function Attempts({ attempts, onRemove }: Props) {
  const { t } = useTranslation()
  if (attempts.length === 0) return null
  return (
    <View>
      <SectionTitle>{t('sitting.attempts')}</SectionTitle>
      {attempts.map((attempt) => (
        <Row key={JSON.stringify(attempt)} testID="attempt">
          <AppText style={surfaces.fill}>{attemptText(t, attempt)}</AppText>
          <IconButton
            testID="remove-attempt"
            label={t('sitting.removeAttempt', { attempt: attemptText(t, attempt) })}
            icon="close-circle"
            onPress={() => onRemove?.(attempt)}
          />
        </Row>
      ))}
    </View>
  )
}
