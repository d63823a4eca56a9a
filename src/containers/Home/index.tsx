import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { type Stats, statsOf } from '@/domain/statistics'
import { useRecord } from '@/store/record'
import { colors, radii, space } from '@/theme'
import { GraduationCard } from '../Graduation/GraduationCard'
import { StorageNotices } from '../StorageNotices'
import { CreditsCard } from './components/CreditsCard'
import { ProfileBand } from './components/ProfileBand'
import { StatHero } from './components/StatHero'
import { StatTiles } from './components/StatTiles'
import { StatDetails } from './components/StatDetails'

type Props = { onAddExam: () => void; onOpenProfile: () => void; onOpenGraduation: () => void }

export function Home({ onAddExam, onOpenProfile, onOpenGraduation }: Props) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const profile = useRecord((state) => state.profile)
  const canSave = useRecord((state) => state.storageStatus.unreadable.length === 0)
  const [explained, setExplained] = useState<keyof Stats | null>(null)
  const stats = statsOf(exams)

  return (
    <ScrollView contentContainerStyle={surfaces.growing}>
      <ProfileBand profile={profile} onOpenProfile={onOpenProfile} />
      <View style={[surfaces.content, styles.sheet]}>
        <StorageNotices />
        <StatHero stats={stats} onExplain={setExplained} />
        {exams.length === 0 && canSave && (
          <Button
            testID="add-first-exam"
            icon="add"
            label={t('home.addFirstExam')}
            preventDoubleTap
            onPress={onAddExam}
          />
        )}
        {profile.requiredCredits !== null && (
          <CreditsCard earned={stats.totalCredits} required={profile.requiredCredits} />
        )}
        <GraduationCard onOpen={onOpenGraduation} />
        <View style={styles.section}>
          <SectionTitle>{t('home.statistics')}</SectionTitle>
          <StatTiles stats={stats} onExplain={setExplained} />
          <AppText font="meta" color="textSecondary" centred>
            {t('home.tapHint')}
          </AppText>
        </View>
      </View>
      {explained && <StatDetails field={explained} exams={exams} onClose={() => setExplained(null)} />}
    </ScrollView>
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
