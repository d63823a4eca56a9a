import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { type FieldFocus, FieldFocusContext } from '@/hooks/fieldFocus'
import { space } from '@/theme'

export function FormBody({ focus, children }: { focus: FieldFocus; children: ReactNode }) {
  return (
    <ScrollView
      ref={(scroll) => focus.setScroll(scroll)}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => focus.scrolledTo(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => focus.resizedTo(nativeEvent.layout.height)}
    >
      <View ref={(content) => focus.setContent(content)} collapsable={false} style={styles.fields}>
        <FieldFocusContext value={focus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fields: {
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    paddingBottom: space.gutter,
    gap: space.medium
  }
})
