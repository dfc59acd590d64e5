import AsyncStorage from '@react-native-async-storage/async-storage'
import { createPhoneAlarm } from './alarm/phoneAlarm'
import { withNotifications } from './alarm/withNotifications'
import { appSettings } from './appSettings'
import { expoCamera } from './camera/expoCamera'
import type { Devices } from './devices'
import { phoneDiagnostics } from './diagnostics/phoneDiagnostics'
import { phoneSystem } from './system/phoneSystem'
import { phoneLocator } from './locator/phoneLocator'
import { createNetwork } from './network/createNetwork'
import { createPhoneNotifier } from './notifier/phoneNotifier'
import { phonePasskeys } from './passkeys/phonePasskeys'
import { createPhonePhotoFiles } from './photoFiles/phonePhotoFiles'
import { phoneFileSharer } from './fileSharer/phoneFileSharer'
import { createSocketPushGateway } from './push/socketPushGateway'
import { createPhoneTagReader } from './tagReader/phoneTagReader'
import { phoneTokenStore } from './tokenStore/phoneTokenStore'

export function createPhoneDevices(): Devices {
    const { serverUrl } = appSettings
    if (!serverUrl)
        throw new Error(
            'This app was built without WARDLINE_SERVER_URL. See docs/phones.md.',
        )

    const phone = {
        clock: Date,
        notifier: createPhoneNotifier(phoneSystem),
        system: phoneSystem,
    }

    return {
        ...phone,
        alarm: withNotifications(createPhoneAlarm(), phone),
        camera: expoCamera,
        diagnostics: phoneDiagnostics,
        locator: phoneLocator,
        network: createNetwork(serverUrl),
        passkeys: phonePasskeys,
        photoFiles: createPhonePhotoFiles(),
        fileSharer: phoneFileSharer,
        createPushGateway: createSocketPushGateway,
        storage: AsyncStorage,
        tagReader: createPhoneTagReader(),
        tokenStore: phoneTokenStore,
    }
}
