import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Message } from '@/components/feedback/Message'
import { Page } from '@/components/layout/Page'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { ExamForm } from '@/containers/ExamForm'
import type { PageProps } from '@/navigators/routes'
import { useRecord } from '@/store/record'

export function ExamFormPage({ navigation, route }: PageProps<'ExamForm'>) {
  const { t } = useTranslation()
  const examId = route.params?.examId
  const [original] = useState(() => useRecord.getState().exams.find(({ id }) => id === examId))
  const showInList = (revealId: string) => navigation.popTo('Tabs', { screen: 'Exams', params: { revealId } })

  // The browser's Forward button can return to an exam that has been deleted since.
  if (examId && !original) {
    return (
      <Page pushed>
        <TitleBar title={t('form.editTitle')} onBack={navigation.goBack} />
        <View style={surfaces.content}>
          <Message testID="exam-gone" picture="trash-outline" title={t('recordError.examGone')} />
        </View>
      </Page>
    )
  }

  return (
    <Page pushed>
      <ExamForm
        original={original}
        onSaved={showInList}
        onOpenExam={(id) => navigation.replace('ExamForm', { examId: id })}
        onBack={navigation.goBack}
      />
    </Page>
  )
}
