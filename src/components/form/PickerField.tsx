import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../basics/AppText'
import { Icon } from '../basics/Icon'
import { Tappable } from '../basics/Tappable'
import { surfaces } from '../layout/Boxes'
import { Sheet, SheetOption } from '../overlays/Sheet'
import { Field, type FieldProps } from './Field'
import { inputStyles } from './Input'
import type { ChoiceProps } from './RadioGroup'

type Props<Value> = FieldProps & ChoiceProps<Value> & { onClear?: () => void }

/** Shows a field whose choices are too long for segments, and open in a sheet. */
export function PickerField<Value extends string>(props: Props<Value>) {
  const { field, label, error, labelOf, selected } = props
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const text = selected ? labelOf(selected) : t('common.choose')
  return (
    <Field {...props}>
      <Tappable
        testID={`field-${field}`}
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        style={[inputStyles.box, inputStyles.button, !!error && inputStyles.invalid]}
      >
        <AppText font="input" color={selected ? 'text' : 'textSecondary'} style={surfaces.fill}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      {isOpen && <PickerSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  )
}

export function PickerSheet<Value extends string>(props: Props<Value> & { onClose: () => void }) {
  const { field, label, values, labelOf, selected, onChoose, onClear, onClose } = props
  const { t } = useTranslation()
  const closingAfter = (action: () => void) => () => {
    action()
    onClose()
  }
  const clear = onClear && selected && (
    <SheetOption testID={`clear-${field}`} title={t('common.leaveEmpty')} onPress={closingAfter(onClear)} />
  )
  return (
    <Sheet title={label} footer={clear} onClose={onClose}>
      {values.map((value) => (
        <SheetOption
          key={value}
          testID={`${field}-${value}`}
          title={labelOf(value)}
          selected={value === selected}
          onPress={closingAfter(() => onChoose(value))}
        />
      ))}
    </Sheet>
  )
}
