import { build } from './built-server'

build()
