import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { colors, radii, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Tappable } from '../basics/Tappable'
import { WrappingRow } from '../layout/Boxes'
import { Field, type FieldProps } from './Field'

export type ChoiceProps<Value> = {
  values: readonly Value[]
  labelOf: (value: Value) => string
  selected?: Value | null
  onChoose: (value: Value) => unknown
}

type Props<Value> = ChoiceProps<Value> & {
  testID?: string
  label: string
  idOf: (value: Value) => string
  spokenOf?: (value: Value) => string | undefined
  /** Set it for a choice that moves the form under the finger. */
  preventDoubleTap?: boolean
  style?: StyleProp<ViewStyle>
  choiceStyle?: StyleProp<ViewStyle>
}

export function RadioGroup<Value>({ values, selected, ...props }: Props<Value>) {
  const hasChoice = values.some((value) => value === selected)
  const ink = hasChoice ? 'textSecondary' : 'primary'
  return (
    <WrappingRow
      testID={props.testID}
      role="radiogroup"
      aria-label={props.label}
      gap="line"
      style={[styles.group, props.style]}
    >
      {values.map((value) => (
        <Tappable
          key={props.idOf(value)}
          testID={props.idOf(value)}
          role="radio"
          aria-checked={value === selected}
          aria-label={props.spokenOf?.(value)}
          allowDoubleTap={!props.preventDoubleTap}
          onPress={() => props.onChoose(value)}
          style={[
            styles.choice,
            props.choiceStyle,
            !hasChoice && styles.offered,
            value === selected && styles.checked
          ]}
        >
          <AppText font="segment" color={value === selected ? 'onPrimary' : ink} centred>
            {props.labelOf(value)}
          </AppText>
        </Tappable>
      ))}
    </WrappingRow>
  )
}

export const RadioField = <Value,>(
  props: FieldProps & ChoiceProps<Value> & Partial<Pick<Props<Value>, 'idOf'>>
) => (
  <Field {...props}>
    <RadioGroup testID={`field-${props.field}`} idOf={(value) => `${props.field}-${value}`} {...props} />
  </Field>
)

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    padding: space.line,
    borderRadius: radii.input + space.line,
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
