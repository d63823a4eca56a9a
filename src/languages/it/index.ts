import type { en } from '../en'
import { app } from './app'
import { charts } from './charts'
import { common } from './common'
import { deadlines } from './deadlines'
import { degrees } from './degrees'
import { files } from './files'
import { form } from './form'
import { graduation } from './graduation'
import { home } from './home'
import { importing } from './importing'
import { list } from './list'
import { planned } from './planned'
import { profile } from './profile'
import { storage } from './storage'
import { verdict } from './verdict'

export const it: typeof en = {
  ...app,
  ...charts,
  ...common,
  ...deadlines,
  ...degrees,
  ...files,
  ...form,
  ...graduation,
  ...home,
  ...importing,
  ...list,
  ...planned,
  ...profile,
  ...storage,
  ...verdict
}
