import { useState } from 'react'
import { View } from 'react-native'
import { EffectCard } from '@/containers/shared/forecast/EffectCard'
import { withTriedGrades } from '@/domain/graduation/whatIf'
import { useOpenDegree } from '@/store/record'

/** This leaves room for three lines of the sentence. */
const USUAL_HEIGHT = 112

export function TriedEffect() {
  const { exams, plan } = useOpenDegree()
  // The card never shrinks, so that a shorter sentence does not move the stepper under the finger.
  const [minHeight, setMinHeight] = useState(USUAL_HEIGHT)
  return (
    <View onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, nativeEvent.layout.height))}>
      <EffectCard
        occasion="whatIf"
        before={{ exams, plan }}
        after={withTriedGrades(exams, plan)}
        style={{ minHeight }}
      />
    </View>
  )
}
