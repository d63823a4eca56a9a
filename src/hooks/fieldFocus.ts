import { createContext } from 'react'
import { Keyboard, type ScrollView, type View } from 'react-native'
import { space } from '@/theme'

type Focusable = { focus(): void }

export class FieldFocus {
  private scroll: ScrollView | null = null
  private content: View | null = null
  private readonly boxes = new Map<string, View | null>()
  private readonly outcomes = new Map<string, View | null>()
  private readonly inputs = new Map<string, Focusable | null>()
  private viewport = { top: 0, height: 0 }
  private focused: string | null = null

  setScroll = (scroll: ScrollView | null) => void (this.scroll = scroll)
  setContent = (content: View | null) => void (this.content = content)
  setInput = (field: string, input: Focusable | null) => void this.inputs.set(field, input)
  setBox = (field: string, box: View | null) => void this.boxes.set(field, box)
  setOutcome = (field: string, box: View | null) => void this.outcomes.set(field, box)

  scrolledTo(top: number) {
    this.viewport.top = top
  }

  /** The keyboard opening shows as a smaller viewport. */
  resizedTo(height: number) {
    this.viewport.height = height
    if (this.focused) this.reveal(this.focused)
  }

  entered(field: string) {
    this.focused = field
    this.reveal(field)
  }

  /** Typing may make a field's outcome taller, by the next frame. */
  typedIn(field: string) {
    if (this.outcomes.get(field)) requestAnimationFrame(() => this.reveal(field))
  }

  left(field: string) {
    if (this.focused === field) this.focused = null
  }

  /** It leaves the focus alone if the student has been quicker. */
  startAt(field: string) {
    if (!this.focused) this.inputs.get(field)?.focus()
  }

  moveTo(field: string) {
    const input = this.inputs.get(field)
    if (input) input.focus()
    else Keyboard.dismiss()
    // By the next frame the field's error has taken its room.
    requestAnimationFrame(() => this.reveal(field))
  }

  /** Scrolls to show a field and, as far as the room allows, its outcome or all up to `lastField`. */
  reveal(field: string, lastField?: string) {
    const { content } = this
    const box = this.boxes.get(field)
    if (!content || !box || this.viewport.height === 0) return
    const last = (lastField ? this.boxes.get(lastField) : this.outcomes.get(field)) ?? box
    box.measureLayout(content, (_x, start) =>
      last.measureLayout(content, (_lastX, y, _width, height) => {
        const { top, height: visible } = this.viewport
        const target = Math.min(start - space.medium, Math.max(top, y + height + space.small - visible))
        if (target !== top) this.scroll?.scrollTo({ y: Math.max(0, target), animated: false })
      })
    )
  }
}

export const FieldFocusContext = createContext<FieldFocus | null>(null)
