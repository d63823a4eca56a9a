import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { LinkRow, LinkRows } from '@/components/basics/LinkRow'
import { MAX_DEGREES } from '@/domain/degrees/degree'
import { sumsOf } from '@/domain/exams/statistics'
import { useOpenDegree, useRecord } from '@/store/record'

export function GraduatedRow() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { id: degreeId, exams, profile } = useOpenDegree()
  if (sumsOf(exams).totalCredits < (profile.requiredCredits ?? Infinity)) return null
  return (
    <LinkRow
      testID="home-graduated"
      icon="ribbon-outline"
      title={t('degrees.graduated')}
      detail={t('degrees.graduatedAbout')}
      onPress={() => navigate('Degree', { degreeId })}
    />
  )
}

export function NextDegreeRow() {
  const { t } = useTranslation()
  const degrees = useRecord((state) => state.degrees)
  if (degrees.length >= MAX_DEGREES || degrees.some(({ plan }) => !plan.finished)) return null
  return (
    <LinkRows>
      <LinkRow
        testID="home-next-degree"
        icon="add"
        title={t('degrees.startNext')}
        detail={t('degrees.startAbout')}
        to="NewDegree"
      />
    </LinkRows>
  )
}
