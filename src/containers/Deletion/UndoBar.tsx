import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Tappable } from '@/components/basics/Tappable'
import { AppText } from '@/components/basics/AppText'
import { Announcement } from '@/components/feedback/Announcement'
import { surfaces } from '@/components/layout/surfaces'
import { useRecord } from '@/store/record'
import type { Deletion } from '@/store/recordStore'
import { colors, space } from '@/theme'
import { useUndoOffer } from './useUndoOffer'

export function UndoBar() {
  const offer = useRecord((state) => state.undoOffer)
  return offer && <Offer key={offer.exam.id} deletion={offer} />
}

function Offer({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation()
  const undo = useUndoOffer(deletion)
  return (
    <View testID="undo-bar" style={styles.bar}>
      <Announcement color="onPrimary" style={surfaces.fill}>
        {t('deletion.deleted')}
      </Announcement>
      <Tappable
        testID="undo-delete"
        accessibilityHint={deletion.exam.name}
        preventDoubleTap
        onPress={undo}
        style={styles.undo}
      >
        <AppText font="section" color="tintStrong">
          {t('deletion.undo')}
        </AppText>
      </Tappable>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingVertical: 2,
    backgroundColor: colors.text
  },
  undo: { justifyContent: 'center', paddingHorizontal: space.gutter }
})
