import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Card, ScrollPage } from '@/components/layout/Boxes'
import { ActionBar, PinnedWarning } from '@/components/layout/FootBars'
import { BackupButtons } from '@/containers/Backup'
import { DegreeContents } from '@/containers/shared/record/DegreeContents'
import { EarlierVersionNote } from '@/containers/shared/record/EarlierVersionNote'
import { useFrozenRecord } from '@/containers/shared/record/useFrozenRecord'
import { lossesOf } from '@/domain/backups/restoring'
import { type Degree, MAX_DEGREES, sharesExams } from '@/domain/degrees/degree'
import { useReturnToTab } from '@/hooks/useReturnToTab'
import { timestampText } from '@/languages/dates'
import { degreeName, studiesText } from '@/languages/degreeText'
import { isEmptyRecord } from '@/services/storage/backupFile'
import type { Restorable } from '@/services/storage/earlierVersions'
import { record } from '@/store/record'
import { lossWarning } from './lossText'
import { RestoreLosses } from './RestoreLosses'

export function Comparison({ backup }: { backup: Restorable }) {
  const { t } = useTranslation()
  const returnToTab = useReturnToTab()
  const { shown, store } = useFrozenRecord((state) => state)
  const { degrees, storageStatus } = shown
  const source = backup.versionKey ? 'version' : 'file'
  const replacesSomething = !isEmptyRecord(shown)
  const isAllRead = !storageStatus.awaitsCopy && storageStatus.unreadable.length === 0
  const isFull = degrees.length >= MAX_DEGREES
  const losses = lossesOf(degrees, backup.degrees)
  const warning = lossWarning(t, degrees, backup.degrees, losses)

  async function restore(change: Promise<unknown>, doneText: string) {
    if (await store(change, doneText)) returnToTab({ screen: 'Home' })
  }

  /** A degree is offered even if the record seems to have it, since only the student can tell. */
  function renderAddButton(degree: Degree, name?: string) {
    const isKnown = degrees.some((own) => sharesExams(own, degree))
    const note = isFull ? 'addFull' : isKnown ? 'addKnown' : 'addText'
    return (
      <>
        <Button
          testID="backup-add"
          look="tinted"
          icon="add"
          label={t('restore.add')}
          aria-label={name && `${t('restore.add')}: ${name}`}
          disabled={isFull}
          onPress={() => restore(record.addDegree(degree), t('undo.degree.title'))}
        />
        <Caption>{t(`restore.${note}`, { max: MAX_DEGREES })}</Caption>
      </>
    )
  }

  return (
    <>
      <ScrollPage>
        <RecordContents
          testID="backup-contents"
          title={t(`restore.holds.${source}`, { date: timestampText(t, backup.createdAt) })}
          degrees={backup.degrees}
          renderAction={replacesSomething ? renderAddButton : undefined}
        />
        {replacesSomething ? (
          <>
            <RecordContents testID="backup-replaces" title={t('restore.replaces')} degrees={degrees} />
            {storageStatus.canKeepVersion && <EarlierVersionNote />}
            <BackupButtons first />
            <RestoreLosses record={degrees} losses={losses} />
          </>
        ) : (
          <AppText color="textSecondary">
            {t(isAllRead ? 'restore.replacesNothing' : 'restore.replacesUnread')}
          </AppText>
        )}
      </ScrollPage>
      {warning && <PinnedWarning testID="restore-warning" text={warning} />}
      {replacesSomething && !storageStatus.canKeepVersion && (
        <PinnedWarning testID="version-note" text={t('versions.notKept')} />
      )}
      <ActionBar>
        <Button
          testID="backup-restore"
          look={replacesSomething ? 'danger' : 'filled'}
          label={t(replacesSomething ? 'restore.replace' : 'restore.action')}
          onPress={() => restore(record.restoreBackup(backup), t(`restore.done.${source}`))}
        />
      </ActionBar>
    </>
  )
}

type ContentsProps = {
  testID: string
  title: string
  degrees: readonly Degree[]
  renderAction?: (degree: Degree, name?: string) => ReactNode
}

function RecordContents({ testID, title, degrees, renderAction }: ContentsProps) {
  const { t } = useTranslation()
  const nameOf = ({ id, profile }: Degree) =>
    degrees.length > 1 ? degreeName(t, degrees, id) : studiesText(t, profile) || undefined
  return (
    <Card testID={testID}>
      <SectionTitle>{title}</SectionTitle>
      {degrees.map((degree) => (
        <Fragment key={degree.id}>
          <DegreeContents name={nameOf(degree)} degree={degree} />
          {renderAction?.(degree, nameOf(degree))}
        </Fragment>
      ))}
    </Card>
  )
}
