import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Panel, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { largeNumberText } from '@/languages/figures'

const LOOKS = {
  valid: { ink: 'success', tone: 'successPanel' },
  toCheck: { ink: 'warning', tone: 'warningPanel' },
  waiting: { ink: 'textSecondary', tone: 'inputFill' },
  invalid: { ink: 'error', tone: 'errorPanel' }
} as const

type Kind = keyof typeof LOOKS

export function RowCounts(rows: Record<Kind, unknown[]>) {
  const { t } = useTranslation()
  const kinds = (Object.keys(LOOKS) as Kind[]).filter((kind) => rows[kind].length > 0)
  if (kinds.length === 0) return null
  return (
    <WrappingRow>
      {kinds.map((kind) => {
        const { ink, tone } = LOOKS[kind]
        const count = rows[kind].length
        return (
          <Panel key={kind} testID={`import-${kind}-count`} accessible tone={tone} style={surfaces.flexible}>
            <Caption color={ink}>
              <AppText font="figure" color={ink}>{`${largeNumberText(t, count)} `}</AppText>
              {t(`import.${kind}`, { count })}
            </Caption>
          </Panel>
        )
      })}
    </WrappingRow>
  )
}
