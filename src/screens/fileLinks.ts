import { pickFileFor } from '@/containers/shared/record/fileTransfer'

type Navigation = { navigate(route: 'ImportPreview'): void }

/** Each lets the student choose a file, and opens its preview. */
export function fileLinks(navigation: Navigation) {
  const preview = (purpose: 'import' | 'restore') => async () =>
    (await pickFileFor(purpose)) && navigation.navigate('ImportPreview')
  return { onImport: preview('import'), onRestore: preview('restore') }
}
