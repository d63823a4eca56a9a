import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radii, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Tappable } from '../basics/Tappable'

type Choice<Value> = { value: Value; label: string; spoken?: string; testID: string }

type Props<Value> = {
  testID?: string
  label: string
  choices: Choice<Value>[]
  selected: Value | null
  onChoose: (value: Value) => void
  /** Set it for a choice that moves the form under the finger. */
  preventDoubleTap?: boolean
  style?: StyleProp<ViewStyle>
  choiceStyle?: StyleProp<ViewStyle>
}

/** Shows the app's segmented control: one choice among a few, all in view. */
export function RadioGroup<Value>({
  testID,
  label,
  choices,
  selected,
  onChoose,
  preventDoubleTap,
  style,
  choiceStyle
}: Props<Value>) {
  const hasChoice = choices.some(({ value }) => value === selected)
  return (
    <View testID={testID} role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {choices.map((choice) => {
        const checked = choice.value === selected
        return (
          <Tappable
            key={choice.testID}
            testID={choice.testID}
            role="radio"
            aria-checked={checked}
            aria-label={choice.spoken}
            preventDoubleTap={preventDoubleTap}
            onPress={() => onChoose(choice.value)}
            style={[styles.choice, choiceStyle, !hasChoice && styles.offered, checked && styles.checked]}
          >
            <AppText
              font="segment"
              color={checked ? 'onPrimary' : hasChoice ? 'textSecondary' : 'primary'}
              centred
            >
              {choice.label}
            </AppText>
          </Tappable>
        )
      })}
    </View>
  )
}

const TRACK = 2

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TRACK,
    padding: TRACK,
    borderRadius: radii.input + TRACK,
    backgroundColor: colors.inputFill
  },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.tight,
    borderRadius: radii.input
  },
  // Until one is chosen, bare words on the track would not look like buttons.
  offered: { backgroundColor: colors.card },
  checked: { backgroundColor: colors.primary }
})
