import { sentenceParts } from '@/languages/sentence'
import { AppText, type AppTextProps } from './AppText'

type Props = AppTextProps & { sentence: string; figureID?: string }

export function SentenceText({ sentence, figureID, font, color, ...text }: Props) {
  const { lead, figure, tail } = sentenceParts(sentence)
  return (
    <AppText {...text} font={font} color={color}>
      {lead}
      {figure !== '' && (
        <AppText testID={figureID} font={font} color={color} style={{ fontWeight: '700' }}>
          {figure}
        </AppText>
      )}
      {tail}
    </AppText>
  )
}
