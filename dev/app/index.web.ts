import '@expo/metro-runtime'
import { appSettings } from '../../src/device/appSettings'
import { createBrowserDevices } from '../../src/device/browserDevices'
import { createBrowserTokenStore } from '../../src/device/tokenStore/browserTokenStore'
import { startWardline } from '../../src/startWardline'
import { takeRequestedLogin } from './logins/newTab'
import { createPhonePanel } from './panel/phonePanel'
import { loadTabPhone } from './phone/tabPhone'
import { getPhoneTime } from './phone/simulatedPhone'
import { simulatedCamera } from './standIns/simulatedCamera'
import { simulatedLocator } from './standIns/simulatedLocator'
import { simulatedTagReader } from './standIns/simulatedTagReader'
import { withAirplaneMode } from './standIns/withAirplaneMode'
import { withRecordedCalls } from './standIns/withRecordedCalls'

const phone = loadTabPhone()
const browser = createBrowserDevices(appSettings.serverUrl)
const simulatedSensors = {
    camera: simulatedCamera,
    locator: simulatedLocator(phone),
    tagReader: simulatedTagReader(phone),
}

startWardline(
    {
        ...browser,
        ...(phone.getState().sensors === 'simulated' && simulatedSensors),
        clock: { now: () => getPhoneTime(phone) },
        system: withRecordedCalls(browser.system, phone),
        network: withAirplaneMode(browser.network, phone),
        // Each tab signs in by itself, so a guard and an operator can sit side by side.
        tokenStore: createBrowserTokenStore(sessionStorage),
    },
    createPhonePanel({ phone, requestedLogin: takeRequestedLogin() }),
)
