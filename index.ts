import { registerRootComponent } from 'expo'
import { App, prepareApp } from './src/App'

// Expo goes first, as it sets up the `import()` that preparing needs. The first draw comes after both.
registerRootComponent(App)
void prepareApp()
