import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Card, Stack } from '@/components/layout/Boxes'
import type { ChartName } from '../chartModels'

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
