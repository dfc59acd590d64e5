import '@expo/metro-runtime'
import { createPhoneDevices } from './src/device/phoneDevices'
import { startWardline } from './src/startWardline'

startWardline(createPhoneDevices())
