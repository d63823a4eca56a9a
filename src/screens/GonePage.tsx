import { View } from 'react-native'
import { Message } from '@/components/feedback/Message'
import { Page } from '@/components/layout/Page'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'

type Props = { title: string; message: string; onBack: () => void }

/** The browser's Forward button can return to the form of an exam that has gone since. */
export function GonePage({ title, message, onBack }: Props) {
  return (
    <Page pushed>
      <TitleBar title={title} onBack={onBack} />
      <View style={surfaces.content}>
        <Message testID="exam-gone" picture="trash-outline" title={message} />
      </View>
    </Page>
  )
}
