import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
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
        <Icon name="search" size={18} />
      </View>
      {query !== '' && (
        <IconButton
          label={t('list.clearSearch')}
          icon="close-circle"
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
