import '@expo/metro-runtime'
import { appSettings } from '../../src/device/appSettings'
import { createBrowserDevices } from '../../src/device/browserDevices'
import { createBrowserTokenStore } from '../../src/device/tokenStore/browserTokenStore'
import { startWardline } from '../../src/startWardline'
import { takeRequestedLogin } from './logins/newTab'
import { phonePanel } from './panel/phonePanel'
import { phoneOfThisTab } from './phone/phoneOfThisTab'
import { getPhoneTime } from './phone/simulatedPhone'
import { sceneryCamera } from './standIns/sceneryCamera'
import { simulatedLocator } from './standIns/simulatedLocator'
import { simulatedTagReader } from './standIns/simulatedTagReader'
import { withAirplaneMode } from './standIns/withAirplaneMode'
import { withNotedCalls } from './standIns/withNotedCalls'

const phone = phoneOfThisTab()
const browser = createBrowserDevices(appSettings.serverUrl)
const simulatedSensors = {
    camera: sceneryCamera,
    locator: simulatedLocator(phone),
    tagReader: simulatedTagReader(phone),
}

startWardline(
    {
        ...browser,
        ...(phone.getState().sensors === 'simulated' && simulatedSensors),
        clock: { now: () => getPhoneTime(phone) },
        system: withNotedCalls(browser.system, phone),
        network: withAirplaneMode(browser.network, phone),
        // Each tab signs in by itself, so a guard and an operator can sit side by side.
        tokenStore: createBrowserTokenStore(sessionStorage),
    },
    phonePanel({ phone, requestedLogin: takeRequestedLogin() }),
)
