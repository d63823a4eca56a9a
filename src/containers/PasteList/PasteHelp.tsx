import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { space } from '@/theme'

const SOURCES = ['portal', 'pdf', 'screenshot'] as const

export function PasteHelp() {
  const { t } = useTranslation()
  return (
    <View style={styles.help}>
      <AppText>{t('paste.help')}</AppText>
      {SOURCES.map((source) => (
        <AppText key={source} font="meta" color="textSecondary">
          <AppText font="meta">{`${t(`paste.from.${source}.name`)}: `}</AppText>
          {t(`paste.from.${source}.steps`)}
        </AppText>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  help: { gap: space.small }
})
