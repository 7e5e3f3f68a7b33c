import '@saathi/app/provider/zod'
import { registerRootComponent } from 'expo'
import { App } from './src/app'

registerRootComponent(App)
