export const PHONE = { width: 360, height: 740 }

export type Point = { x: number; y: number }

/** One tab of a browser, the size of `PHONE`. Its input is the browser's own, and not made up in the page. */
export type Engine = {
  open(url: string): Promise<unknown>
  reload(): Promise<unknown>
  /** Runs a function in the page, where it sees nothing but its arguments. */
  evaluate<Args extends string[], Result>(
    task: (...args: Args) => Result,
    ...args: Args
  ): Promise<Awaited<Result>>
  click(point: Point): Promise<void>
  hold(point: Point): Promise<void>
  release(): Promise<void>
  type(text: string): Promise<void>
  pressWithControl(key: 'a' | 'c' | 'v'): Promise<void>
  close(): Promise<unknown>
}
