import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { BackupReminder } from '@/containers/Backup'
import { StorageNotices } from '@/containers/StorageNotices'
import { type Stats, statsOf } from '@/domain/exams/statistics'
import { leadingStats } from '@/domain/graduation/plan'
import { nextSitting } from '@/domain/graduation/sittings'
import { fullName } from '@/domain/profile/profile'
import { currentRecord, useCanSave, useRecord } from '@/store/record'
import { colors, radii, space } from '@/theme'
import { CreditsCard } from './components/CreditsCard'
import { FinishedCard } from './components/FinishedCard'
import { FirstSteps, type FirstStepsProps } from './components/FirstSteps'
import { GraduationCard } from './components/GraduationCard'
import { InstallHint } from './components/InstallHint'
import { KeepStorageHint } from './components/KeepStorageHint'
import { NextSitting, type SittingLinks } from './components/NextSitting'
import { ProfileBand } from './components/ProfileBand'
import { StatDetails } from './components/StatDetails'
import { StatHero } from './components/StatHero'
import { StatTiles } from './components/StatTiles'

type Props = FirstStepsProps &
  SittingLinks & {
    onOpenProfile: () => void
    onOpenGraduation: () => void
    onOpenDeadlines: () => void
    onOpenDegrees: () => void
    onOpenDegree: (id: string) => void
  }

export function Home(props: Props) {
  const { onAddExam, onPaste, onRestore, onOpenPlanned, onSitting } = props
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const profile = useRecord((state) => state.profile)
  const lead = useRecord((state) => leadingStats(state.plan))
  const sitting = useRecord((state) => nextSitting(state.plan.planned))
  const finished = useRecord((state) => state.plan.finished)
  const canSave = useCanSave()
  const [explained, setExplained] = useState<keyof Stats | null>(null)
  const figures = { stats: statsOf(exams), lead, onExplain: setExplained }

  const addButton = exams.length > 0 && canSave && (
    <IconButton
      testID="home-add-exam"
      label={t('list.add')}
      icon="add-circle"
      color="onPrimary"
      size={36}
      preventDoubleTap
      onPress={onAddExam}
    />
  )

  return (
    <View testID="home" style={surfaces.fill}>
      <TitleBar branded title={fullName(profile) || t('home.title')} action={addButton} />
      <ScrollView contentContainerStyle={surfaces.growing}>
        <ProfileBand
          profile={profile}
          onOpenProfile={props.onOpenProfile}
          onOpenDegrees={props.onOpenDegrees}
        />
        <View style={[surfaces.content, styles.sheet]}>
          <StorageNotices />
          <InstallHint />
          <StatHero {...figures} />
          {exams.length === 0 && canSave && <FirstSteps {...{ onAddExam, onPaste, onRestore }} />}
          {finished && (
            <FinishedCard finish={finished} onOpen={() => props.onOpenDegree(currentRecord().degreeId)} />
          )}
          {!finished && sitting && <NextSitting exam={sitting} {...{ onOpenPlanned, onSitting }} />}
          <CreditsCard onOpen={props.onOpenDeadlines} />
          {!finished && <GraduationCard onOpen={props.onOpenGraduation} />}
          {canSave && <BackupReminder />}
          {canSave && exams.length > 0 && <KeepStorageHint />}
          <View style={styles.section}>
            <SectionTitle>{t('home.statistics')}</SectionTitle>
            <StatTiles {...figures} />
            <AppText font="meta" color="textSecondary" centred>
              {t('home.tapHint')}
            </AppText>
          </View>
        </View>
      </ScrollView>
      {explained && <StatDetails field={explained} exams={exams} onClose={() => setExplained(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page
  },
  section: { gap: space.medium, marginTop: space.tight }
})
