import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Tappable } from '@/components/basics/Tappable'
import { Words } from '@/components/basics/Words'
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
        once
        onPress={undo}
        style={styles.undo}
      >
        <Words font="section" color="tintStrong">
          {t('deletion.undo')}
        </Words>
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
