import { createContext, type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, sizes, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { IconButton } from '../basics/IconButton'

type Props = {
  title: string
  onBack?: () => void
  /** This button stands at the right. */
  action?: ReactNode
  branded?: boolean
}

/** This is a line under the title of every bar inside it. */
export const SubtitleContext = createContext<string | undefined>(undefined)

/** A tab's title stands left. With `onBack` the title is centred after a chevron. */
export function TitleBar({ title, onBack, action, branded }: Props) {
  const { t } = useTranslation()
  const subtitle = use(SubtitleContext)
  return (
    <View style={[styles.bar, !onBack && styles.tabBar, branded && styles.branded]}>
      {onBack && (
        <IconButton
          testID="go-back"
          label={t('common.back')}
          icon="chevron-back"
          preventDoubleTap
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        <AppText
          role="heading"
          font={onBack ? 'pageTitle' : 'tabTitle'}
          color={branded ? 'onPrimary' : 'text'}
          centred={!!onBack}
          numberOfLines={branded ? 2 : undefined}
        >
          {title}
        </AppText>
        {subtitle && !branded && (
          <AppText testID="open-degree" font="meta" color="primary" centred={!!onBack} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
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
  branded: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { flex: 1, paddingVertical: space.tight },
  action: { minWidth: sizes.touch }
})
