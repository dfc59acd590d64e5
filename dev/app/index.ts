import '@expo/metro-runtime'
import { createPhoneDevices } from '../../src/device/phoneDevices'
import { startWardline } from '../../src/startWardline'
import { LoginSheet } from './logins/LoginSheet'

// A development build is for trying the real devices, so it adds only the test logins.
startWardline(createPhoneDevices(), LoginSheet)
