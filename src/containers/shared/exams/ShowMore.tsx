import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'

/** This is more than a real record holds, and few enough to render at once. */
const FIRST_PAGE = 50

type Props<Exam> = { exams: readonly Exam[]; children: (exam: Exam) => ReactNode }

/** Shows the first of any number of exams, and a button that doubles them. */
export function ShowMore<Exam>({ exams, children }: Props<Exam>) {
  const { t } = useTranslation()
  const [count, setCount] = useState(FIRST_PAGE)
  return (
    <>
      {exams.slice(0, count).map(children)}
      {exams.length > count && (
        <Button
          testID="show-more"
          look="tinted"
          label={t('common.showMore')}
          onPress={() => setCount(2 * count)}
        />
      )}
    </>
  )
}
