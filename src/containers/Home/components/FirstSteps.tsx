import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'

export type FirstStepsProps = {
  onAddExam: () => void
  onPaste: () => void
  onRestore: () => Promise<unknown>
}

export function FirstSteps({ onAddExam, onPaste, onRestore }: FirstStepsProps) {
  const { t } = useTranslation()
  return (
    <View style={surfaces.wrappingRow}>
      <Button
        testID="add-first-exam"
        icon="add"
        label={t('home.addFirstExam')}
        onPress={onAddExam}
        style={styles.main}
      />
      <Button
        testID="home-paste"
        look="tinted"
        label={t('list.paste')}
        onPress={onPaste}
        style={surfaces.growing}
      />
      <Button
        testID="home-restore"
        look="tinted"
        label={t('restore.open')}
        onPress={onRestore}
        style={surfaces.growing}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  main: { width: '100%' }
})
