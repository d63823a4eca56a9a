/** The stored keys of degrees beside the first, given by id. The last one is open. */
export function laterDegrees(degrees) {
  const ids = ['first', ...Object.keys(degrees)]
  const values = Object.entries(degrees).flatMap(([id, parts]) =>
    Object.entries(parts).map(([part, value]) => [`degree:${id}:${part}:v1`, value])
  )
  return {
    'degrees:v1': { openId: ids.at(-1), entries: ids.map((id) => ({ id, state: 'listed' })) },
    ...Object.fromEntries(values)
  }
}

export async function switchTo(student, name) {
  await student.tap('tab-home')
  await student.tap('degree-switch')
  await student.id('degree-row').filter({ hasText: name }).click()
  await student.id('degree-switch').filter({ hasText: name }).waitFor()
}
