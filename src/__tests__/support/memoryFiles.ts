/** A stand-in for expo-file-system. `disk` maps each URI to its text, and `failsAt(operation, uri)` plants errors. */
export const files = { disk: new Map(), failsAt: (_operation, _uri) => false }

const writtenAt = new Map()

const folder = (uri) => ({
  toString: () => uri,
  list: () => [...files.disk.keys()].filter((file) => file.startsWith(uri)).map((file) => new File(file))
})

export const Paths = { cache: folder('file:///cache'), document: folder('file:///documents') }

export class File {
  // As for a provider that does not report sizes.
  size = 0

  constructor(...parts) {
    this.uri = parts.join('/')
  }

  get name() {
    return this.uri.split('/').pop()
  }

  get lastModified() {
    return writtenAt.get(this.uri) ?? null
  }

  get exists() {
    return files.disk.has(this.uri)
  }

  check(operation, possible) {
    if (!possible || files.failsAt(operation, this.uri)) throw new Error(`Cannot ${operation} ${this.uri}`)
  }

  create({ overwrite } = {}) {
    this.check('create', overwrite || !this.exists)
    files.disk.set(this.uri, '')
  }

  write(text) {
    this.check('write', true)
    files.disk.set(this.uri, text)
    writtenAt.set(this.uri, Date.now())
  }

  async text() {
    this.check('read', this.exists)
    return files.disk.get(this.uri)
  }

  async bytes() {
    return new TextEncoder().encode(await this.text())
  }

  delete() {
    this.check('delete', this.exists)
    files.disk.delete(this.uri)
  }

  async move(target, { overwrite } = {}) {
    this.check('move', this.exists && (overwrite || !target.exists))
    files.disk.set(target.uri, files.disk.get(this.uri))
    files.disk.delete(this.uri)
    this.uri = target.uri
  }
}
