import { type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { clearToast } from '@/hooks/useToast'
import { useReportTyping } from '@/hooks/useTyping'
import { colors, fonts, radii, sizes, space } from '@/theme'

export type InputProps = TextInputProps & { ref?: Ref<TextInput>; invalid?: boolean }

export function Input({ invalid, style, onFocus, onBlur, onChangeText, ...input }: InputProps) {
  const [focused, setFocused] = useState(false)
  useReportTyping(focused)
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={colors.textSecondary}
      {...input}
      onChangeText={(text) => {
        clearToast()
        onChangeText?.(text)
      }}
      onFocus={(event) => {
        setFocused(true)
        onFocus?.(event)
      }}
      onBlur={(event) => {
        setFocused(false)
        onBlur?.(event)
      }}
      style={[
        inputStyles.box,
        inputStyles.text,
        focused && inputStyles.focused,
        invalid && inputStyles.invalid,
        input.multiline && inputStyles.multiline,
        style
      ]}
    />
  )
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.inputFill,
    backgroundColor: colors.inputFill
  },
  // The border shows the focus, in place of the browser's outline.
  text: { ...fonts.input, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  narrow: { maxWidth: '100%', paddingHorizontal: space.tight, textAlign: 'center' },
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.small },
  multiline: { textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.error }
})
