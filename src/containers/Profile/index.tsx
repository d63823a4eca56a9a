import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { FormBody } from '@/components/form/FormBody'
import { InputField } from '@/components/form/InputField'
import { PickerField } from '@/components/form/PickerField'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { StorageNotices } from '@/containers/StorageNotices'
import { DEGREE_TYPES, GENDERS } from '@/domain/profile/profile'
import type { TypedProfileField } from '@/domain/profile/profileDraft'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { space } from '@/theme'
import { useProfileForm } from './hooks/useProfileForm'
import { type ProfileLinkProps, ProfileLinks } from './ProfileLinks'

export function ProfileForm(links: ProfileLinkProps) {
  const { t } = useTranslation()
  const { form, unsaved, save, discard } = useProfileForm()
  const guard = useLeaveGuard(unsaved.length > 0)
  const { draft } = form
  const typed = (field: TypedProfileField) => ({ ...form.typed(field), label: t(`profile.field.${field}`) })

  return (
    <>
      <FormBody focus={form.focus}>
        <StorageNotices />
        <ProfileLinks {...links} />
        <AppText font="meta" color="textSecondary">
          {t('profile.intro')}
        </AppText>
        <View style={[surfaces.card, styles.group]}>
          <SectionTitle>{t('profile.you')}</SectionTitle>
          <InputField
            {...typed('firstName')}
            autoComplete="given-name"
            autoCapitalize="words"
            next="surname"
          />
          <InputField
            {...typed('surname')}
            autoComplete="family-name"
            autoCapitalize="words"
            next="studentId"
          />
          <PickerField
            field="gender"
            label={t('profile.field.gender')}
            values={GENDERS}
            labelOf={(gender) => t(`profile.gender.${gender}`)}
            selected={draft.gender}
            onChoose={form.set.gender}
            onClear={() => form.set.gender(null)}
          />
        </View>
        <View style={[surfaces.card, styles.group]}>
          <SectionTitle>{t('profile.studies')}</SectionTitle>
          <InputField {...typed('studentId')} autoCapitalize="none" autoCorrect={false} next="university" />
          <InputField {...typed('university')} next="faculty" />
          <InputField {...typed('faculty')} next="enrolmentYear" />
          <InputField {...typed('enrolmentYear')} inputMode="numeric" next="requiredCredits" />
          <PickerField
            field="degreeType"
            label={t('profile.field.degreeType')}
            values={DEGREE_TYPES}
            labelOf={(type) => t(`profile.degreeType.${type}`)}
            selected={draft.degreeType}
            onChoose={form.set.degreeType}
            onClear={() => form.set.degreeType(null)}
          />
          <InputField {...typed('requiredCredits')} inputMode="numeric" onSubmitEditing={save} />
        </View>
      </FormBody>
      <ActionBar>
        {unsaved.length > 0 && (
          <AppText
            testID="profile-unsaved"
            font="meta"
            color="warning"
            numberOfLines={2}
            style={styles.unsaved}
          >
            {t('profile.unsaved', { fields: unsaved.map((field) => t(`profile.field.${field}`)).join(', ') })}
          </AppText>
        )}
        <Button testID="save-profile" label={t('common.save')} onPress={save} style={surfaces.growing} />
      </ActionBar>
      <LeaveConfirmation
        {...guard}
        save={async () => (await save()) && guard.leave()}
        leave={() => {
          discard()
          guard.leave()
        }}
      />
    </>
  )
}

const styles = StyleSheet.create({
  unsaved: { width: '100%' },
  group: { gap: space.card }
})
