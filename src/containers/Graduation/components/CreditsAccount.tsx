import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import type { DegreeCredits } from '@/domain/graduation/degreeCredits'
import type { ColorName } from '@/theme'

const PARTS = ['passed', 'planned', 'rest', 'ungraded'] as const

/** Accounts for the degree in one line: 120 passed + 18 planned + 30 others + 12 without a grade = 180. */
export function CreditsAccount({ credits, color }: { credits: DegreeCredits; color: ColorName }) {
  const { t } = useTranslation()
  const parts = PARTS.filter((part) => part === 'passed' || credits[part] > 0)
  return (
    <Caption testID="credits-account" color={color}>
      {`${t('form.credits')}: `}
      {parts.map((part, index) => (
        <Fragment key={part}>
          {index > 0 && ' + '}
          <Caption testID={part === 'rest' ? 'graduation-rest' : undefined} color={color}>
            {credits[part]}
          </Caption>
          {` ${t(`graduation.credits.${part}`)}`}
        </Fragment>
      ))}
      {parts.length > 1 && ` = ${credits.total}`}
    </Caption>
  )
}
