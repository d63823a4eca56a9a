import { useTranslation } from 'react-i18next'
import { RadioField } from '@/components/form/RadioGroup'
import { creditsShort } from '@/domain/saving/examEntry'
import type { EntryForm } from '../hooks/useEntryForm'

/** A pass with fewer credits than planned is a module, unless the plan was simply wrong about them. */
export function ModuleChoice({ form: { draft, context, set } }: { form: EntryForm }) {
  const { t } = useTranslation()
  const count = creditsShort(draft, context.original)
  if (count === 0) return null
  return (
    <RadioField<'keep' | 'end'>
      field="module"
      label={t('link.module.label', { count })}
      values={['keep', 'end']}
      labelOf={(choice) => t(`link.module.${choice}`, { count })}
      selected={draft.endsPlanned ? 'end' : 'keep'}
      onChoose={(choice) => set.endsPlanned(choice === 'end')}
    />
  )
}
