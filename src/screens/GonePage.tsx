import { View } from 'react-native'
import { Message } from '@/components/feedback/Message'
import { Page } from '@/components/layout/Page'
import { surfaces } from '@/components/layout/surfaces'

/** The browser's Forward button can return to the form of an exam that has gone since. */
export function GonePage({ title, message }: { title: string; message: string }) {
  return (
    <Page pushed title={title}>
      <View style={surfaces.content}>
        <Message testID="exam-gone" picture="trash-outline" title={message} />
      </View>
    </Page>
  )
}
