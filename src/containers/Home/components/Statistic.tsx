import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ViewStyle } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { FigureButton } from '@/components/basics/FigureButton'
import { Panel } from '@/components/layout/Boxes'
import { InfoDialog } from '@/components/overlays/Dialog'
import { ExamGroup } from '@/containers/shared/exams/ExamLists'
import { type Stats, statsOf } from '@/domain/exams/statistics'
import { isCount, statText } from '@/languages/figures'
import { useRecord } from '@/store/record'
import { workingGroups, workingText } from '../workingText'

type Props = { field: keyof Stats; look: 'hero' | 'tile'; style?: ViewStyle }

export function Statistic({ field, ...button }: Props) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const [isOpen, setOpen] = useState(false)
  const stats = statsOf(exams)
  const label = t(`stats.${field}`)
  return (
    <>
      <FigureButton
        {...button}
        testID={`stat-${field}`}
        label={label}
        text={statText(t, stats, field)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <InfoDialog title={label} onClose={() => setOpen(false)}>
          <AppText color="textSecondary">{t(`working.rule.${field}`)}</AppText>
          <Panel>
            <AppText testID="working" font="pageTitle" color="primary" centred>
              {workingText(t, field, exams)}
            </AppText>
          </Panel>
          {!isCount(field) && stats[field] !== null && <Caption>{t('working.ownRules')}</Caption>}
          {workingGroups(t, field, exams).map((group) => (
            <ExamGroup key={group.title} {...group} />
          ))}
        </InfoDialog>
      )}
    </>
  )
}
