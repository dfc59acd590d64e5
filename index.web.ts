import '@expo/metro-runtime'
import { browserDevices } from './src/device/browserDevices'
import { startWardline } from './src/startWardline'

startWardline(browserDevices())
