import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/basics/Icon'
import { IconButton } from '@/components/basics/IconButton'
import { Input } from '@/components/form/Input'
import { sizes, space } from '@/theme'

type Props = { query: string; onChange: (query: string) => void; onFocus: () => void }

export function SearchPill({ query, onChange, onFocus }: Props) {
  const { t } = useTranslation()
  return (
    <View style={styles.frame}>
      <Input
        testID="exam-search"
        role="searchbox"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, query !== '' && styles.clearable]}
      />
      <View style={styles.magnifier}>
        <Icon name="search" color="textSecondary" size={18} />
      </View>
      {query !== '' && (
        <IconButton
          label={t('list.clearSearch')}
          icon="close-circle"
          color="textSecondary"
          size={20}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', marginHorizontal: space.gutter, marginVertical: space.small },
  input: { paddingLeft: 40, borderRadius: sizes.control },
  clearable: { paddingRight: sizes.touch },
  magnifier: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 }
})
