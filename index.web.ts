import '@expo/metro-runtime'
import { createBrowserDevices } from './src/device/browserDevices'
import { startWardline } from './src/startWardline'

startWardline(createBrowserDevices())
