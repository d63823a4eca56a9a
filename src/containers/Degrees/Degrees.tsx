import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { LinkRow, LinkRows } from '@/components/basics/LinkRow'
import { ScrollPage } from '@/components/layout/Boxes'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { degreeFigures, degreeName, markText } from '@/languages/degreeText'
import { joinDetails } from '@/languages/sentence'
import { record, useRecord } from '@/store/record'

export function Degrees() {
  const { t } = useTranslation()
  const { navigate, goBack } = useNavigation()
  const { degrees, degreeId } = useRecord((state) => state)
  // Opening another degree leads to its Home by itself.
  const open = (id: string) => (id === degreeId ? goBack() : withErrorToast(record.openDegree(id)))
  return (
    <ScrollPage>
      <LinkRows>
        {degrees.map((degree) => {
          const { id, plan } = degree
          const name = degreeName(t, degrees, id)
          const status = joinDetails(
            id === degreeId && t('degrees.open'),
            plan.finished && t('degrees.finishedWith', { mark: markText(t, plan.finished) })
          )
          const edit = {
            label: t('degrees.edit', { name }),
            onPress: () => navigate('Degree', { degreeId: id })
          }
          return (
            <LinkRow
              key={id}
              testID="degree-row"
              title={name}
              detail={degreeFigures(t, degree)}
              tinted={id === degreeId}
              onPress={() => open(id)}
              action={<IconButton testID="degree-edit" icon="create-outline" color="primary" {...edit} />}
            >
              {status !== '' && <Caption color="primary">{status}</Caption>}
            </LinkRow>
          )
        })}
        <LinkRow testID="degree-add" icon="add" title={t('degrees.start')} to="NewDegree" />
      </LinkRows>
    </ScrollPage>
  )
}
