import { registerRootComponent } from 'expo'
import { App, prepareApp } from './src/App'

void prepareApp()
registerRootComponent(App)
