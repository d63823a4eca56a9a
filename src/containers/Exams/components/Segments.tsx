import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RadioGroup } from '@/components/form/RadioGroup'
import { space, useTextWidth } from '@/theme'

export type Segment = 'passed' | 'toTake'

export function Segments({
  selected,
  onChoose
}: {
  selected: Segment
  onChoose: (segment: Segment) => void
}) {
  const { t } = useTranslation()
  const flexBasis = useTextWidth(64)
  return (
    <RadioGroup
      label={t('tabs.Exams')}
      choices={[
        { value: 'passed', label: t('list.segment.passed'), testID: 'exams-passed' },
        { value: 'toTake', label: t('list.segment.toTake'), testID: 'exams-to-take' }
      ]}
      selected={selected}
      onChoose={onChoose}
      style={styles.segments}
      choiceStyle={{ flexBasis }}
    />
  )
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.gutter, marginTop: space.small }
})
