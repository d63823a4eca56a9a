import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, sizes, space } from '@/theme'
import { IconButton } from '../basics/IconButton'
import { AppText } from '../basics/AppText'

type Props = { title: string; onBack?: () => void; action?: ReactNode }

/** A tab's title stands left. With `onBack` the title is centred after a chevron. */
export function TitleBar({ title, onBack, action }: Props) {
  const { t } = useTranslation()
  return (
    <View style={[styles.bar, !onBack && styles.tabBar]}>
      {onBack && (
        <IconButton
          testID="go-back"
          label={t('common.back')}
          icon="chevron-back"
          preventDoubleTap
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        font={onBack ? 'pageTitle' : 'tabTitle'}
        centred={!!onBack}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.small,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card
  },
  tabBar: { minHeight: 60, paddingLeft: space.gutter },
  title: { flex: 1 },
  action: { minWidth: sizes.touch }
})
