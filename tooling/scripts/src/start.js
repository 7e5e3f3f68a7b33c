import { build, runServer } from './built-server'

build()
await runServer()
