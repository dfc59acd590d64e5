import '@expo/metro-runtime'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { browserAlarm } from '../../src/device/alarm/browserAlarm'
import { appSettings } from '../../src/device/appSettings'
import { browserHandset } from '../../src/device/handset/browserHandset'
import { systemNetwork } from '../../src/device/network/systemNetwork'
import { browserPasskeys } from '../../src/device/passkeys/browserPasskeys'
import { browserPhotoFiles } from '../../src/device/photoFiles/browserPhotoFiles'
import { browserPrinter } from '../../src/device/printer/browserPrinter'
import { socketPushGateway } from '../../src/device/push/socketPushGateway'
import { browserTokenStore } from '../../src/device/tokenStore/browserTokenStore'
import { startWardline } from '../../src/startWardline'
import { phoneOfThisTab } from './phone/phoneOfThisTab'
import { timeOn } from './phone/simulatedPhone'
import { sceneryCamera } from './standIns/sceneryCamera'
import { simulatedLocator } from './standIns/simulatedLocator'
import { simulatedTagReader } from './standIns/simulatedTagReader'
import { withAirplaneMode } from './standIns/withAirplaneMode'
import { withNotedCalls } from './standIns/withNotedCalls'

const phone = phoneOfThisTab()

startWardline({
    alarm: browserAlarm(),
    camera: sceneryCamera,
    clock: { now: () => timeOn(phone) },
    handset: withNotedCalls(browserHandset, phone),
    locator: simulatedLocator(phone),
    network: withAirplaneMode(
        systemNetwork(appSettings.serverUrl ?? location.origin),
        phone,
    ),
    passkeys: browserPasskeys,
    photoFiles: browserPhotoFiles(),
    printer: browserPrinter(),
    pushOver: socketPushGateway,
    storage: AsyncStorage,
    tagReader: simulatedTagReader(phone),
    tokenStore: browserTokenStore(sessionStorage),
})
