import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'

type Props = {
  testID: string
  title: string
  lines: string[]
  /** Set where the details unfold in place. */
  expanded?: boolean
  onPress: () => void
}

/** A line of summary that opens its details. */
export function Disclosure({ testID, title, lines, expanded, onPress }: Props) {
  return (
    <Tappable testID={testID} aria-expanded={expanded} onPress={onPress} style={styles.row}>
      <View style={surfaces.fill}>
        <AppText font="control">{title}</AppText>
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} font="meta" color="textSecondary">
            {line}
          </AppText>
        ))}
      </View>
      <Icon
        name={expanded === undefined ? 'chevron-forward' : expanded ? 'chevron-up' : 'chevron-down'}
        color="primary"
        size={18}
      />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small, paddingVertical: space.tight }
})
