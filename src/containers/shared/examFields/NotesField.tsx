import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { FormInputProps } from '@/components/form/FormInput'
import { InputField } from '@/components/form/InputField'

export function NotesField(input: Omit<FormInputProps, 'label'>) {
  const { t } = useTranslation()
  return <InputField {...input} label={t('form.notes')} multiline style={styles.notes} />
}

const styles = StyleSheet.create({
  notes: { height: 96, textAlignVertical: 'top' }
})
