import '@expo/metro-runtime'
import { withNotifications } from '../../src/device/alarm/withNotifications'
import { appSettings } from '../../src/device/appSettings'
import { createBrowserDevices } from '../../src/device/browserDevices'
import { createBrowserTokenStore } from '../../src/device/tokenStore/browserTokenStore'
import { startWardline } from '../../src/startWardline'
import { takeRequestedLogin } from './logins/newTab'
import { createPhonePanel } from './panel/phonePanel'
import { loadTabPhone } from './phone/tabPhone'
import { pauseWhileLocked } from './phone/pauseWhileLocked'
import { getPhoneTime } from './phone/simulatedPhone'
import { simulatedCamera } from './standIns/simulatedCamera'
import { simulatedLocator } from './standIns/simulatedLocator'
import { simulatedNotifier } from './standIns/simulatedNotifier'
import { simulatedTagReader } from './standIns/simulatedTagReader'
import { withAirplaneMode } from './standIns/withAirplaneMode'
import { withLock } from './standIns/withLock'
import { withRecordedCalls } from './standIns/withRecordedCalls'

const phone = loadTabPhone()
pauseWhileLocked(phone)

const browser = createBrowserDevices(appSettings.serverUrl)
const simulatedSystem = {
    clock: { now: () => getPhoneTime(phone) },
    notifier: simulatedNotifier(phone),
    system: withLock(withRecordedCalls(browser.system, phone), phone),
}
const simulatedSensors = {
    camera: simulatedCamera,
    locator: simulatedLocator(phone),
    tagReader: simulatedTagReader(phone),
}

startWardline(
    {
        ...browser,
        ...(phone.getState().sensors === 'simulated' && simulatedSensors),
        ...simulatedSystem,
        alarm: withNotifications(browser.alarm, simulatedSystem),
        network: withAirplaneMode(browser.network, phone),
        // Each tab signs in by itself, so a guard and an operator can sit side by side.
        tokenStore: createBrowserTokenStore(sessionStorage),
    },
    createPhonePanel({ phone, requestedLogin: takeRequestedLogin() }),
)
