import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Form } from '@/components/form/Form'
import { InputField } from '@/components/form/InputField'
import { PickerField } from '@/components/form/PickerField'
import { Card, surfaces } from '@/components/layout/Boxes'
import { StorageNotices } from '@/containers/StorageNotices'
import { DEGREE_TYPES, GENDERS, type ProfileDetails } from '@/domain/profile/profile'
import type { TypedProfileField } from '@/domain/profile/profileDraft'
import { useProfileForm } from './hooks/useProfileForm'
import { ProfileLinks } from './ProfileLinks'

export function ProfileForm() {
  const { t } = useTranslation()
  const { form, unsaved, discard } = useProfileForm()
  const labelOf = (field: keyof ProfileDetails) => t(`profile.field.${field}`)
  const typed = (field: TypedProfileField) => ({ ...form.typed(field), label: labelOf(field) })
  const picked = <Field extends 'gender' | 'degreeType'>(field: Field) => ({
    ...form.chosen(field),
    label: labelOf(field),
    onClear: () => form.change({ [field]: null })
  })
  const save = () => form.save()

  const dirty = unsaved.length > 0
  const note = dirty && (
    <Caption testID="profile-unsaved" color="warning" numberOfLines={2} style={surfaces.wholeRow}>
      {t('profile.unsaved', { fields: unsaved.map(labelOf).join(', ') })}
    </Caption>
  )

  return (
    <Form {...form} dirty={dirty} saveID="save-profile" onSave={save} onDiscard={discard} beforeSave={note}>
      <StorageNotices />
      <ProfileLinks />
      <Caption>{t('profile.intro')}</Caption>
      <Card gap="card">
        <SectionTitle>{t('profile.you')}</SectionTitle>
        <InputField {...typed('firstName')} autoComplete="given-name" autoCapitalize="words" next="surname" />
        <InputField
          {...typed('surname')}
          autoComplete="family-name"
          autoCapitalize="words"
          next="studentId"
        />
        <PickerField
          {...picked('gender')}
          values={GENDERS}
          labelOf={(gender) => t(`profile.gender.${gender}`)}
        />
      </Card>
      <Card gap="card">
        <SectionTitle>{t('profile.studies')}</SectionTitle>
        <InputField {...typed('studentId')} autoCapitalize="none" autoCorrect={false} next="university" />
        <InputField {...typed('university')} next="faculty" />
        <InputField {...typed('faculty')} next="enrolmentYear" />
        <InputField {...typed('enrolmentYear')} inputMode="numeric" next="requiredCredits" />
        <PickerField
          {...picked('degreeType')}
          values={DEGREE_TYPES}
          labelOf={(type) => t(`profile.degreeType.${type}`)}
        />
        <InputField {...typed('requiredCredits')} inputMode="numeric" onSubmitEditing={save} />
      </Card>
    </Form>
  )
}
