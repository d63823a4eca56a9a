// The steps of `npm test` that come before the browser tests. None of them keeps every core busy, so they overlap.
import { spawn } from 'node:child_process'
import { once } from 'node:events'

// One process for each project: on a cold cache, each of Jest's workers would compile all of React Native for itself.
const jest = (project: string) => `test:unit -- --runInBand --selectProjects ${project}`

// The two exports share Metro's cache, so they take turns.
const LANES = [[jest('ios')], [jest('android')], [jest('logic')], ['lint'], ['build:web', 'test:phones']]

/** Prints a step's output in one piece, once it has ended. */
async function run(script: string) {
  const step = spawn(`npm run -s ${script} 2>&1`, { shell: true, stdio: ['ignore', 'pipe', 'inherit'] })
  const [output, [code]] = await Promise.all([step.stdout.toArray(), once(step, 'close')])
  console.log(`${Buffer.concat(output)}\n${script} ${code === 0 ? 'passed' : 'FAILED'}\n`)
  if (code !== 0) process.exitCode = 1
}

async function runInTurn(scripts: string[]) {
  for (const script of scripts) await run(script)
}

console.log('Running the linters, Jest and the exports…\n')
for (const lane of LANES) void runInTurn(lane)
