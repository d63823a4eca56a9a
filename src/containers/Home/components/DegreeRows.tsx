import { useTranslation } from 'react-i18next'
import { LinkRow, LinkRows, RowDetail } from '@/components/basics/LinkRow'
import { MAX_DEGREES } from '@/domain/degrees/degree'
import { sumsOf } from '@/domain/exams/statistics'
import { useRecord } from '@/store/record'

/** It is offered once the passed credits reach the degree's. */
export function GraduatedRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const isComplete = useRecord(
    ({ exams, profile }) => sumsOf(exams).totalCredits >= (profile.requiredCredits ?? Infinity)
  )
  return (
    isComplete && (
      <LinkRow testID="home-graduated" icon="ribbon-outline" title={t('degrees.graduated')} onPress={onOpen}>
        <RowDetail>{t('degrees.graduatedAbout')}</RowDetail>
      </LinkRow>
    )
  )
}

/** It is offered to a student who has finished every degree. */
export function NextDegreeRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const isOffered = useRecord(
    ({ degrees }) => degrees.length < MAX_DEGREES && degrees.every(({ plan }) => plan.finished)
  )
  return (
    isOffered && (
      <LinkRows>
        <LinkRow testID="home-next-degree" icon="add" title={t('degrees.startNext')} onPress={onOpen}>
          <RowDetail>{t('degrees.startAbout')}</RowDetail>
        </LinkRow>
      </LinkRows>
    )
  )
}
