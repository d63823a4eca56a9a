import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { Sheet, SheetOption } from '@/components/overlays/Sheet'
import { ShowMore } from '@/containers/shared/exams/ExamLists'
import {
  creditsShort,
  linkOptions,
  type LinkQuestion,
  type LinkTarget,
  replaceable,
  retakeOf,
  withChosenLink
} from '@/domain/saving/examEntry'
import { NO_LINK } from '@/domain/saving/link'
import { plannedDetails, recordedWords } from '@/languages/plannedText'
import { joinDetails, joinSentences } from '@/languages/sentence'
import { useRecord } from '@/store/record'
import type { EntryForm } from '../hooks/useEntryForm'

type Props = {
  form: EntryForm
  question?: LinkQuestion
  onChoose: (target: LinkTarget) => unknown
  onClose: () => void
}

/** An answer may save at once, so each option says what it would fill in and what it would leave to take. */
function detailOf(t: TFunction, target: LinkTarget, { draft, context }: EntryForm) {
  const { planned, replaced } = target
  if (replaced || !planned)
    return joinSentences(
      replaced && t('link.replaces.sameName', recordedWords(t, replaced)),
      planned && t('link.removesPlanned')
    )
  const linked = withChosenLink(draft, target, context)
  const count = creditsShort(linked, context.original)
  return joinDetails(
    plannedDetails(t, planned),
    linked.courseYear !== draft.courseYear && t('form.year', { year: linked.courseYear }),
    linked.examType !== draft.examType && t(`examType.${linked.examType}`),
    count > 0 && t('link.creditsStay', { count })
  )
}

export function LinkSheet({ form, question, onChoose, onClose }: Props) {
  const { t } = useTranslation()
  const required = useRecord((state) => state.profile.requiredCredits)
  const { draft, context } = form
  const examOf = ({ replaced, planned }: LinkTarget) => replaced ?? planned
  const isSelected = (target: LinkTarget) =>
    question ? undefined : examOf(target)?.id === examOf(draft.linking.target)?.id
  const targets: LinkTarget[] = [
    ...replaceable(draft, context).map((exam) => retakeOf(exam, draft, context)),
    ...linkOptions(draft, context).map((planned) => ({ planned }))
  ]

  const none = (
    <SheetOption
      testID="link-none"
      icon="add"
      title={t('link.noneOfThese')}
      detail={t('link.none')}
      selected={isSelected(NO_LINK)}
      onPress={() => onChoose(NO_LINK)}
    />
  )

  const reason = question && t(`link.why.${question}`, { name: draft.name.trim(), required })
  return (
    <Sheet
      title={t(question ? 'link.questionTitle' : 'link.title')}
      text={reason}
      footer={none}
      onClose={onClose}
    >
      <ShowMore exams={targets}>
        {(target) => (
          <SheetOption
            key={examOf(target)!.id}
            testID="link-option"
            icon={target.replaced ? 'repeat' : 'link'}
            title={examOf(target)!.name}
            detail={detailOf(t, target, form)}
            selected={isSelected(target)}
            onPress={() => onChoose(target)}
          />
        )}
      </ShowMore>
    </Sheet>
  )
}
