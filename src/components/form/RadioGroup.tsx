import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radii, sizes, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Tappable } from '../basics/Tappable'

type Choice<Value> = { value: Value; label: string; spoken?: string; testID: string }

type Props<Value> = {
  testID?: string
  label: string
  choices: Choice<Value>[]
  selected: Value | null
  onChoose: (value: Value) => void
  /** Fills the selected choice with purple, for choices that switch a view. */
  solid?: boolean
  /** For a choice that moves the form under the finger. */
  preventDoubleTap?: boolean
  style?: StyleProp<ViewStyle>
  choiceStyle?: StyleProp<ViewStyle>
}

/** One choice among a few, all in view. */
export function RadioGroup<Value>({
  testID,
  label,
  choices,
  selected,
  onChoose,
  solid,
  preventDoubleTap,
  style,
  choiceStyle
}: Props<Value>) {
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
            style={[styles.choice, choiceStyle, checked && (solid ? styles.solid : styles.checked)]}
          >
            <AppText
              font={solid ? 'label' : 'control'}
              color={checked ? (solid ? 'onPrimary' : 'primary') : 'textSecondary'}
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

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.choices },
  choice: {
    flexGrow: 1,
    minHeight: sizes.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.tight,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.tintStrong,
    backgroundColor: colors.card
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
  solid: { borderColor: colors.primary, backgroundColor: colors.primary }
})
