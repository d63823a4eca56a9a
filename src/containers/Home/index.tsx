import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { LinkRows } from '@/components/basics/LinkRow'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { BackupReminder } from '@/containers/Backup'
import { StorageNotices } from '@/containers/StorageNotices'
import { unmetDeadlines } from '@/domain/deadlines/progress'
import type { Stats } from '@/domain/exams/statistics'
import { fullName } from '@/domain/profile/profile'
import { useToday } from '@/hooks/useToday'
import { currentRecord, useCanSave, useRecord } from '@/store/record'
import { colors, radii, space } from '@/theme'
import { DeadlineRows } from './components/DeadlineRows'
import { GraduatedRow, NextDegreeRow } from './components/DegreeRows'
import { FirstSteps, type FirstStepsProps } from './components/FirstSteps'
import { GraduationRow } from './components/GraduationRow'
import { InstallHint } from './components/InstallHint'
import { KeepStorageHint } from './components/KeepStorageHint'
import { ProfileBand } from './components/ProfileBand'
import { type SittingLinks, SittingRow } from './components/SittingRow'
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
    onStartDegree: () => void
  }

export function Home(props: Props) {
  const { onAddExam, onPaste, onRestore, onOpenPlanned, onAnswer, onOpenGraduation, onOpenDeadlines } = props
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const profile = useRecord((state) => state.profile)
  const { deadlines, planned, finished } = useRecord((state) => state.plan)
  const canSave = useCanSave()
  const [explained, setExplained] = useState<keyof Stats | null>(null)
  const unmet = unmetDeadlines(finished ? [] : deadlines, { exams, planned }, useToday())
  const openDegree = () => props.onOpenDegree(currentRecord().degreeId)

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
          <StatHero
            onExplain={setExplained}
            onOpenGraduation={onOpenGraduation}
            onOpenDeadlines={unmet.running ? undefined : onOpenDeadlines}
            onOpenDegree={openDegree}
          />
          {exams.length === 0 && canSave && <FirstSteps {...{ onAddExam, onPaste, onRestore }} />}
          {finished ? (
            <NextDegreeRow onOpen={props.onStartDegree} />
          ) : (
            <LinkRows>
              <GraduatedRow onOpen={openDegree} />
              <SittingRow {...{ onOpenPlanned, onAnswer }} />
              <DeadlineRows {...unmet} onOpen={onOpenDeadlines} />
              <GraduationRow onOpen={onOpenGraduation} />
            </LinkRows>
          )}
          <View style={styles.section}>
            <SectionTitle>{t('home.statistics')}</SectionTitle>
            <StatTiles onExplain={setExplained} />
            <AppText font="meta" color="textSecondary" centred>
              {t('home.tapHint')}
            </AppText>
          </View>
          {/* Only the most pressing reminder shows. Where the storage is blocked, looking one up would throw. */}
          {canSave && (
            <InstallHint
              otherwise={
                exams.length > 0 ? <KeepStorageHint otherwise={<BackupReminder />} /> : <BackupReminder />
              }
            />
          )}
        </View>
      </ScrollView>
      {explained && <StatDetails field={explained} exams={exams} onClose={() => setExplained(null)} />}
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
  },
  section: { gap: space.small }
})
