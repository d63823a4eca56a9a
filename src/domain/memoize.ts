/** Works a result out once for each object. Exams and lists are replaced on change, never edited, so it stays true. */
export function memoize<Source extends object, Result>(derive: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>()
  return (source: Source): Result => {
    let result = results.get(source)
    if (result === undefined) results.set(source, (result = derive(source)))
    return result
  }
}
