import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/basics/Button'
import { LinkRows } from '@/components/basics/LinkRow'
import { surfaces } from '@/components/layout/Boxes'
import { TitleBar } from '@/components/layout/TitleBar'
import { StorageNotices } from '@/containers/StorageNotices'
import { unmetDeadlines } from '@/domain/deadlines/progress'
import { fullName } from '@/domain/profile/profile'
import { useToday } from '@/hooks/useToday'
import { useCanSave, useOpenDegree } from '@/store/record'
import { colors, radii, space } from '@/theme'
import { DeadlineRows } from './components/DeadlineRows'
import { GraduatedRow, NextDegreeRow } from './components/DegreeRows'
import { FirstSteps } from './components/FirstSteps'
import { GraduationRow } from './components/GraduationRow'
import { ProfileBand } from './components/ProfileBand'
import { Reminder } from './components/Reminder'
import { SittingRow } from './components/SittingRow'
import { StatHero } from './components/StatHero'
import { StatTiles } from './components/StatTiles'

export function Home() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const today = useToday()
  const { exams, profile, plan } = useOpenDegree()
  const { deadlines, planned, finished } = plan
  const canSave = useCanSave()
  const hasExams = exams.length > 0
  const unmet = unmetDeadlines(finished ? [] : deadlines, { exams, planned }, today)
  const add = () => navigate('ExamForm')

  const addButton = hasExams && canSave && (
    <IconButton
      testID="home-add-exam"
      label={t('list.add')}
      icon="add-circle"
      color="onPrimary"
      size={36}
      onPress={add}
    />
  )

  return (
    <View testID="home" style={surfaces.fill}>
      <TitleBar branded title={fullName(profile) || t('home.title')} action={addButton} />
      <ScrollView contentContainerStyle={surfaces.growing}>
        <ProfileBand profile={profile} />
        <View style={[surfaces.content, styles.sheet]}>
          <StorageNotices />
          <StatHero opensDeadlines={!unmet.running} />
          {!hasExams && canSave && <FirstSteps onAdd={add} />}
          {finished ? (
            <NextDegreeRow />
          ) : (
            <LinkRows>
              <GraduatedRow />
              <SittingRow planned={planned} today={today} />
              <DeadlineRows {...unmet} />
              <GraduationRow />
            </LinkRows>
          )}
          <StatTiles />
          {/* Where the storage is blocked, looking a reminder up would throw. */}
          {canSave && <Reminder hasExams={hasExams} />}
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -radii.sheet,
    paddingVertical: space.card,
    gap: space.medium,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page
  }
})
