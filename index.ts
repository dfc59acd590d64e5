import '@expo/metro-runtime'
import { phoneDevices } from './src/device/phoneDevices'
import { startWardline } from './src/startWardline'

startWardline(phoneDevices())
