import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radii, sizes } from '@/theme'
import { IconButton } from '../basics/Button'

const HOLD_MS = 350
const REPEAT_MS = 110

type Props = { testID: string; label: string; icon: 'add' | 'remove'; onStep: () => void }

export function StepButton({ onStep, ...button }: Props) {
  const [held, setHeld] = useState(false)
  const step = useEffectEvent(onStep)

  useEffect(() => {
    if (!held) return
    const timer = setInterval(() => step(), REPEAT_MS)
    return () => clearInterval(timer)
  }, [held])

  return (
    <IconButton
      {...button}
      color="primary"
      size={22}
      allowDoubleTap
      delayLongPress={HOLD_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep()
        setHeld(true)
      }}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.tint
  }
})
