import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Icon } from '../basics/Icon'
import { Tappable } from '../basics/Tappable'
import { surfaces } from '../layout/surfaces'
import { Sheet, SheetOption } from '../overlays/Sheet'
import { Field, type FieldProps } from './Field'
import { inputStyles } from './Input'

type Props<Value> = FieldProps & {
  values: readonly Value[]
  labelOf: (value: Value) => string
  selected: Value | null
  onChoose: (value: Value) => void
  /** It is given where the field may be left empty. */
  onClear?: () => void
}

/** Shows a field whose choices are too long for segments, and open in a sheet. */
export function PickerField<Value extends string>(props: Props<Value>) {
  const { field, label, error, values, labelOf, selected, onChoose, onClear } = props
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const text = selected === null ? t('common.choose') : labelOf(selected)

  const closingAfter = (action: () => void) => () => {
    action()
    setOpen(false)
  }

  const clear = onClear && selected !== null && (
    <SheetOption testID={`clear-${field}`} label={t('common.leaveEmpty')} onPress={closingAfter(onClear)} />
  )

  return (
    <Field field={field} label={label} error={error}>
      <Tappable
        testID={`field-${field}`}
        aria-label={`${label}: ${text}`}
        preventDoubleTap
        onPress={() => setOpen(true)}
        style={[inputStyles.box, styles.row, !!error && inputStyles.invalid]}
      >
        <AppText font="input" color={selected === null ? 'textSecondary' : 'text'} style={surfaces.fill}>
          {text}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" size={18} />
      </Tappable>
      {isOpen && (
        <Sheet title={label} footer={clear} onClose={() => setOpen(false)}>
          {values.map((value) => (
            <SheetOption
              key={value}
              testID={`${field}-${value}`}
              label={labelOf(value)}
              selected={value === selected}
              onPress={closingAfter(() => onChoose(value))}
            />
          ))}
        </Sheet>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small }
})
