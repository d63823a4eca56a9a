import { en } from '../en'
import { i18n } from '../i18n'
import { it as italian } from '../it'

const texts = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : texts(text, `${prefix}${key}.`)
  )

const shapeOf = (language) =>
  Object.fromEntries(
    texts(language).map(([key, text]) => [key, text && (text.match(/{{\w+}}/g) ?? []).sort()])
  )

test('Italian has every English text, with the same placeholders', () => {
  expect(shapeOf(italian)).toEqual(shapeOf(en))
})

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Not a constructor')
  })
  expect([1, 2].map((count) => i18n.t('common.exams', { count, lng: 'it' }))).toEqual(['1 esame', '2 esami'])
  expect(Intl.PluralRules).toHaveBeenCalled()
})
