import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Panel, surfaces } from '@/components/layout/Boxes'
import { spokenFigure } from '@/languages/figures'
import { space } from '@/theme'

export type FigureChange = { label: string; before: string; after: string }

export const spokenChange = (t: TFunction, { label, before, after }: FigureChange) =>
  t('common.beforeAfter', { label, before: spokenFigure(t, before), after: spokenFigure(t, after) })

type Props = { testID: string; changes: FigureChange[]; remark?: string | false }

export function ChangePanel({ testID, changes, remark }: Props) {
  const { t } = useTranslation()
  return (
    <Panel testID={testID} gap="tiles" style={[surfaces.wrapping, styles.panel]}>
      {changes.map((change) => (
        <View
          key={change.label}
          accessible
          role="group"
          aria-label={spokenChange(t, change)}
          style={surfaces.flexible}
        >
          <Caption>{change.label}</Caption>
          <AppText>
            {`${change.before} → `}
            <AppText font="section" color="primary">
              {change.after}
            </AppText>
          </AppText>
        </View>
      ))}
      {remark && <Caption style={surfaces.flexible}>{remark}</Caption>}
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { minHeight: 52, alignItems: 'flex-start', alignContent: 'center', rowGap: space.tight }
})
