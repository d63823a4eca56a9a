import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { DegreeContents } from '@/containers/shared/record/DegreeContents'
import type { Degree } from '@/domain/degrees/degree'
import { degreeName, studiesText } from '@/languages/degreeText'
import { space } from '@/theme'

type Props = {
  testID: string
  title: string
  degrees: readonly Degree[]
  renderAction?: (degree: Degree, name?: string) => ReactNode
}

export function RecordContents({ testID, title, degrees, renderAction }: Props) {
  const { t } = useTranslation()
  const nameOf = ({ id, profile }: Degree) =>
    degrees.length > 1 ? degreeName(t, degrees, id) : studiesText(t, profile) || undefined
  return (
    <View testID={testID} style={[surfaces.card, styles.card]}>
      <SectionTitle>{title}</SectionTitle>
      {degrees.map((degree) => (
        <Fragment key={degree.id}>
          <DegreeContents name={nameOf(degree)} degree={degree} />
          {renderAction?.(degree, nameOf(degree))}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.medium }
})
