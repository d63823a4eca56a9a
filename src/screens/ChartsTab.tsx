import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { Charts } from '@/containers/Charts'
import type { TabProps } from '@/navigators/routes'

export function ChartsTab({ navigation }: TabProps<'Charts'>) {
  const { t } = useTranslation()
  const open = (examId: string) => navigation.navigate('ExamForm', { examId })
  return (
    <Page title={t('tabs.Charts')}>
      <Charts onOpenExam={open} />
    </Page>
  )
}
