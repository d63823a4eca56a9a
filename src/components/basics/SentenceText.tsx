import type { Sentence } from '@/languages/sentence'
import { AppText, type AppTextProps } from './AppText'

type Props = AppTextProps & { sentence: Sentence; figureID?: string }

export function SentenceText({ sentence: { lead, figure, tail }, figureID, font, color, ...text }: Props) {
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
