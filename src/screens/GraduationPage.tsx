import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Graduation } from '@/containers/Graduation'
import type { PageProps } from '@/navigators/routes'

export function GraduationPage({ navigation }: PageProps<'Graduation'>) {
  const { t } = useTranslation()
  return (
    <Page pushed title={t('graduation.title')}>
      <Graduation
        onOpenWhatIf={() => navigation.navigate('WhatIf')}
        onOpenRules={() => navigation.navigate('CourseRules')}
        onOpenPlanned={() => navigation.popTo('Tabs', { screen: 'Exams', params: { segment: 'toTake' } })}
      />
    </Page>
  )
}
