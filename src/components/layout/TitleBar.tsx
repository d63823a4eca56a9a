import { useNavigation } from '@react-navigation/native'
import { createContext, type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, sizes, space } from '@/theme'
import { AppText, Caption } from '../basics/AppText'
import { IconButton } from '../basics/Button'
import { Row } from './Boxes'

export const SubtitleContext = createContext<string | undefined>(undefined)

export const useIsPushed = () => useNavigation().getState()?.type === 'stack'

type Props = { title: string; action?: ReactNode; branded?: boolean }

export function TitleBar({ title, action, branded }: Props) {
  const { t } = useTranslation()
  const { goBack } = useNavigation()
  const isPushed = useIsPushed()
  const subtitle = use(SubtitleContext)
  return (
    <Row gap="none" style={[styles.bar, !isPushed && styles.tabBar, branded && styles.branded]}>
      {isPushed && (
        <IconButton
          testID="go-back"
          label={t('common.back')}
          icon="chevron-back"
          color="text"
          size={22}
          onPress={goBack}
        />
      )}
      <View style={styles.title}>
        <AppText
          role="heading"
          font={isPushed ? 'pageTitle' : 'tabTitle'}
          color={branded ? 'onPrimary' : 'text'}
          centred={isPushed}
          numberOfLines={branded ? 2 : undefined}
        >
          {title}
        </AppText>
        {subtitle && !branded && (
          <Caption testID="open-degree" color="primary" centred={isPushed} numberOfLines={2}>
            {subtitle}
          </Caption>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 50,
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
