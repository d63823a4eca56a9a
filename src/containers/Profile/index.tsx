import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Words } from '@/components/basics/Words'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormBody } from '@/components/form/FormBody'
import { TypedField } from '@/components/form/TypedField'
import { ActionFoot } from '@/components/layout/ActionFoot'
import { surfaces } from '@/components/layout/surfaces'
import { DEGREE_TYPES, GENDERS } from '@/domain/profile'
import type { TypedProfileField } from '@/domain/profileDraft'
import { space } from '@/theme'
import { StorageNotices } from '../StorageNotices'
import { useProfileForm } from './hooks/useProfileForm'

export function ProfileForm() {
  const { t } = useTranslation()
  const { form, save } = useProfileForm()
  const { draft, change } = form
  const typed = (field: TypedProfileField) => ({ ...form.typed(field), label: t(`profile.field.${field}`) })

  return (
    <>
      <FormBody focus={form.focus}>
        <StorageNotices />
        <Words font="meta" color="textSecondary">
          {t('profile.intro')}
        </Words>
        <View style={[surfaces.card, styles.group]}>
          <SectionTitle>{t('profile.you')}</SectionTitle>
          <TypedField
            {...typed('firstName')}
            autoComplete="given-name"
            autoCapitalize="words"
            next="surname"
          />
          <TypedField
            {...typed('surname')}
            autoComplete="family-name"
            autoCapitalize="words"
            next="studentId"
          />
          <ChoiceField
            field="gender"
            label={t('profile.field.gender')}
            values={GENDERS}
            labelOf={(gender) => t(`profile.gender.${gender}`)}
            selected={draft.gender}
            onChoose={(gender) => change({ gender: gender === draft.gender ? null : gender })}
          />
        </View>
        <View style={[surfaces.card, styles.group]}>
          <SectionTitle>{t('profile.studies')}</SectionTitle>
          <TypedField {...typed('studentId')} autoCapitalize="none" autoCorrect={false} next="university" />
          <TypedField {...typed('university')} next="faculty" />
          <TypedField {...typed('faculty')} next="enrolmentYear" />
          <TypedField {...typed('enrolmentYear')} inputMode="numeric" next="requiredCredits" />
          <ChoiceField
            field="degreeType"
            label={t('profile.field.degreeType')}
            values={DEGREE_TYPES}
            labelOf={(type) => t(`profile.degreeType.${type}`)}
            selected={draft.degreeType}
            onChoose={(type) => change({ degreeType: type === draft.degreeType ? null : type })}
          />
          <TypedField {...typed('requiredCredits')} inputMode="numeric" onSubmitEditing={save} />
        </View>
        <Words font="meta" color="textSecondary" centred>
          {t('profile.backup')}
        </Words>
      </FormBody>
      <ActionFoot>
        <Button testID="save-profile" label={t('common.save')} onPress={save} style={surfaces.growing} />
      </ActionFoot>
    </>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.card }
})
