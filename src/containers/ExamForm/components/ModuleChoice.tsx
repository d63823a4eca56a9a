import { useTranslation } from 'react-i18next'
import { RadioField } from '@/components/form/RadioField'

const CHOICES = ['keep', 'end'] as const

type Props = {
  /** These are the credits of the linked exam to take that this pass does not cover. */
  count: number
  ends: boolean
  onChange: (ends: boolean) => void
}

/** A pass with fewer credits than planned is a module, unless the plan was simply wrong about them. */
export function ModuleChoice({ count, ends, onChange }: Props) {
  const { t } = useTranslation()
  if (count === 0) return null
  return (
    <RadioField
      field="module"
      label={t('link.module.label', { count })}
      values={CHOICES}
      labelOf={(choice) => (choice === 'keep' ? t('link.module.keep', { count }) : t('link.module.end'))}
      selected={ends ? 'end' : 'keep'}
      onChoose={(choice) => onChange(choice === 'end')}
    />
  )
}
