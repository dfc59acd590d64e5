import AsyncStorage from '@react-native-async-storage/async-storage'
import { phoneAlarm } from './alarm/phoneAlarm'
import { appSettings } from './appSettings'
import { systemCamera } from './camera/systemCamera'
import type { Devices } from './devices'
import { phoneHandset } from './handset/phoneHandset'
import { phoneLocator } from './locator/phoneLocator'
import { systemNetwork } from './network/systemNetwork'
import { phonePasskeys } from './passkeys/phonePasskeys'
import { phonePhotoFiles } from './photoFiles/phonePhotoFiles'
import { phonePrinter } from './printer/phonePrinter'
import { socketPushGateway } from './push/socketPushGateway'
import { phoneTagReader } from './tagReader/phoneTagReader'
import { phoneTokenStore } from './tokenStore/phoneTokenStore'

export function phoneDevices(): Devices {
    const { serverUrl } = appSettings
    if (!serverUrl)
        throw new Error(
            'This app was built without WARDLINE_SERVER_URL. See docs/phones.md.',
        )

    return {
        alarm: phoneAlarm(),
        camera: systemCamera,
        clock: Date,
        handset: phoneHandset,
        locator: phoneLocator,
        network: systemNetwork(serverUrl),
        passkeys: phonePasskeys,
        photoFiles: phonePhotoFiles(),
        printer: phonePrinter,
        pushOver: socketPushGateway,
        storage: AsyncStorage,
        tagReader: phoneTagReader(),
        tokenStore: phoneTokenStore,
    }
}
