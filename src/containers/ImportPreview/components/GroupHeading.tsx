import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Panel, Stack } from '@/components/layout/Boxes'
import { proposalsOf } from '@/domain/importing/apply/rowEdits'
import type { RowChoices } from '@/domain/importing/compare/choices'
import { largeNumberText } from '@/languages/figures'
import { space } from '@/theme'
import type { RowActions } from '../hooks/useListAnswers'
import type { RowGroup } from '../hooks/useRowGroups'
import { Decisions, PlanAnswers } from './RowAnswers'

type Props = { group: RowGroup; choices: RowChoices; actions: RowActions }

function sharedAnswer<Answer>(rows: readonly { line: number }[], answers: ReadonlyMap<number, Answer>) {
  const [first, ...others] = new Set(rows.map(({ line }) => answers.get(line)))
  return others.length === 0 ? first : undefined
}

export function GroupHeading({ group, choices, actions }: Props) {
  const { t } = useTranslation()
  const { name, members } = group
  const total = largeNumberText(t, members.length)
  const forAll = t('import.unsure.forAll')
  const proposals =
    group.name === 'toCheck' ? proposalsOf(group.members).filter(([line]) => !choices.leftOut.has(line)) : []
  return (
    <Stack testID={`import-group-${name}`} style={{ paddingVertical: space.small }}>
      <SectionTitle>{t('import.groupTitle', { group: t(`import.group.${name}`), total })}</SectionTitle>
      {proposals.length > 0 && members.length > 1 && (
        <Button
          testID="import-confirm-all"
          label={t('import.check.confirmAll', { count: proposals.length })}
          onPress={() => actions.check(proposals)}
        />
      )}
      {name === 'same' && <Caption>{t('import.sameHint')}</Caption>}
      {(name === 'unsure' || name === 'maybePlanned') && members.length > 1 && (
        <Panel testID="import-for-all" tone="warningPanel">
          <AppText font="control" color="warning">
            {forAll}
          </AppText>
          {group.name === 'unsure' ? (
            <Decisions
              label={forAll}
              isForAll
              isUnsure
              canUpdate={group.members.some((row) => 'differences' in row && row.differences.length > 0)}
              selected={sharedAnswer(members, choices.decisions)}
              onChoose={(decision) => actions.decide(members, decision)}
            />
          ) : (
            <PlanAnswers
              label={forAll}
              isForAll
              selected={sharedAnswer(members, choices.planAnswers)}
              onChoose={(answer) => actions.answerForPlan(members, answer)}
            />
          )}
        </Panel>
      )}
    </Stack>
  )
}
