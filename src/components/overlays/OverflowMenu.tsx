import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Menu } from 'react-native-paper'
import { controlRole } from '@/services/screenReader'
import { colors, radii, space, useTextScale } from '@/theme'
import { paperTheme } from '@/theme/paperTheme'
import { AppText } from '../basics/AppText'
import { IconButton } from '../basics/Button'
import { Icon, type IconName } from '../basics/Icon'
import { Tappable } from '../basics/Tappable'
import { surfaces } from '../layout/Boxes'
import { showToast } from './Toasts'
import { useOverlay } from './useOverlay'

const MENU_WIDTH = 200

export type MenuAction = {
  testID: string
  label: string
  icon: IconName
  destroys?: boolean
  /** This is why the action cannot be used now. It then looks disabled, and a tap gives this reason. */
  unavailable?: string
  onPress: () => unknown
}

type Props = { testID: string; label: string; actions: MenuAction[]; onOpen: () => void }
type Point = { x: number; y: number }

export function OverflowMenu({ testID, label, actions, onOpen }: Props) {
  const button = useRef<View>(null)
  const [corner, setCorner] = useState<Point | null>(null)

  function open() {
    onOpen()
    button.current?.measureInWindow((x, y, width, height) => setCorner({ x: x + width, y: y + height }))
  }

  return (
    <>
      <IconButton
        ref={button}
        testID={testID}
        label={label}
        icon="ellipsis-vertical"
        color="text"
        size={22}
        allowDoubleTap
        onPress={open}
      />
      {/* It is mounted only while open, because on the web, Paper's menu closes itself when opened soon after mounting. */}
      {corner && <OpenMenu corner={corner} label={label} actions={actions} onClose={() => setCorner(null)} />}
    </>
  )
}

type OpenProps = Pick<Props, 'label' | 'actions'> & { corner: Point; onClose: () => void }

function OpenMenu({ corner, label, actions, onClose }: OpenProps) {
  const { t } = useTranslation()
  const width = Math.min(MENU_WIDTH * useTextScale(), corner.x - space.small)
  useOverlay(onClose)

  function choose({ unavailable, onPress }: MenuAction) {
    onClose()
    if (unavailable) showToast('info', unavailable)
    else onPress()
  }

  return (
    <Menu
      visible
      theme={{ ...paperTheme, animation: { scale: 0 } }}
      anchor={{ x: corner.x - width, y: corner.y }}
      onDismiss={onClose}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={[styles.menu, { width }]}
    >
      <View role="menu" aria-label={label}>
        {actions.map((action) => {
          const color = action.unavailable ? 'textSecondary' : action.destroys ? 'error' : 'text'
          return (
            <Tappable
              key={action.testID}
              testID={action.testID}
              role={controlRole('menuitem')}
              accessibilityHint={action.unavailable}
              onPress={() => choose(action)}
              style={[surfaces.row, styles.item]}
            >
              <Icon name={action.icon} color={action.unavailable ? 'outline' : color} />
              <AppText font={action.unavailable ? 'body' : 'control'} color={color} style={surfaces.fill}>
                {action.label}
              </AppText>
            </Tappable>
          )
        })}
      </View>
    </Menu>
  )
}

const styles = StyleSheet.create({
  menu: { borderRadius: radii.button, backgroundColor: colors.card },
  item: { gap: space.medium, paddingHorizontal: space.card }
})
