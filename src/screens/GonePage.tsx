import type { ParseKeys } from 'i18next'
import { useTranslation } from 'react-i18next'
import { MessagePage } from '@/components/feedback/Message'
import { Page } from '@/components/layout/Page'
import type { Gone } from '@/services/storage/recordError'

/** The browser's Forward button can return to the form of something that has gone since. */
export function GonePage({ title, gone }: { title: ParseKeys; gone: Gone }) {
  const { t } = useTranslation()
  return (
    <Page title={title} hidesSubtitle={gone === 'degreeGone'}>
      <MessagePage testID="exam-gone" picture="trash-outline" title={t(`recordError.${gone}`)} />
    </Page>
  )
}
