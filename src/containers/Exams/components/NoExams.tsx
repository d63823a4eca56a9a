import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { Button, type ButtonProps } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { useListSources } from '@/containers/shared/record/useListSources'
import { colors } from '@/theme'

export function NoExams(add: ButtonProps) {
  const { t } = useTranslation()
  const { paste, file, backup } = useListSources()
  const drawing = <BlankRecordBook />
  return (
    <Message testID="no-exams" picture={drawing} title={t('list.empty')} text={t('list.emptyHint')}>
      <Button {...add} icon="add" />
      <Button testID="empty-paste" look="tinted" {...paste} />
      <Button testID="empty-import" look="tinted" {...file} />
      <Button testID="empty-restore" look="bare" label={backup.label} onPress={backup.onPress} />
    </Message>
  )
}

export function NoPlanned(add: ButtonProps) {
  const { t } = useTranslation()
  return (
    <Message
      testID="no-planned"
      picture="calendar-outline"
      title={t('planned.empty')}
      text={t('planned.emptyHint')}
    >
      <Button {...add} icon="add" />
    </Message>
  )
}

function BlankRecordBook() {
  return (
    <View aria-hidden>
      <Svg width={160} height={120} viewBox="0 0 200 150">
        <Circle cx={100} cy={76} r={72} fill={colors.tint} />
        <Rect x={26} y={48} width={148} height={80} rx={9} fill={colors.primary} />
        <Path
          d="M100 50C82 39 56 38 34 42v76c22-4 48-3 66 6 18-9 44-10 66-6V42c-22-4-48-3-66 8Z"
          fill={colors.card}
        />
        <G fill="none" stroke={colors.tintStrong} strokeLinecap="round">
          <Path d="M100 50C82 39 56 38 34 42v76M100 50c18-11 44-12 66-8v76M100 51v71" strokeWidth={2} />
          <Path
            d="M47 62q20-2 40 4M47 79q20-2 40 4M47 96q13-1 26 1M113 66q20-6 40-4M113 83q12-4 24-4"
            strokeWidth={4}
          />
        </G>
        <Circle cx={156} cy={112} r={19} fill={colors.primaryBright} stroke={colors.card} strokeWidth={3} />
        <Path d="M156 104v16M148 112h16" stroke={colors.onPrimary} strokeWidth={3.5} strokeLinecap="round" />
        <Path
          d="M150 12l3 8 8 3-8 3-3 8-3-8-8-3 8-3ZM42 18l2 5 5 2-5 2-2 5-2-5-5-2 5-2Z"
          fill={colors.primarySoft}
        />
      </Svg>
    </View>
  )
}
