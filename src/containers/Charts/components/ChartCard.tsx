import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Card, Stack } from '@/components/layout/Boxes'
import { sizes, space, useTextScale } from '@/theme'
import type { ChartName } from '../chartModels'
import { frameOf } from '../geometry/plot'

export function ChartCard({ name, children }: { name: ChartName; children: ReactNode }) {
  const { t } = useTranslation()
  return (
    <Card gap="small">
      <Stack gap="line">
        <AppText role="heading" font="pageTitle">
          {t(`charts.name.${name}`)}
        </AppText>
        <Caption>{t(`charts.about.${name}`)}</Caption>
      </Stack>
      {children}
    </Card>
  )
}

const CARD_BORDER = 1

/** Returns the room inside the card, worked out so that the first draw need not wait for a measurement. */
export function usePlotFrame() {
  const page = Math.min(useWindowDimensions().width, sizes.column)
  const textScale = useTextScale()
  return frameOf(page - 2 * (space.gutter + space.card + CARD_BORDER), textScale)
}
