import AsyncStorage from '@react-native-async-storage/async-storage'
import { browserAlarm } from './alarm/browserAlarm'
import { systemCamera } from './camera/systemCamera'
import type { Devices } from './devices'
import { browserHandset } from './handset/browserHandset'
import { browserLocator } from './locator/browserLocator'
import { systemNetwork } from './network/systemNetwork'
import { browserPasskeys } from './passkeys/browserPasskeys'
import { browserPhotoFiles } from './photoFiles/browserPhotoFiles'
import { browserPrinter } from './printer/browserPrinter'
import { socketPushGateway } from './push/socketPushGateway'
import { browserTagReader } from './tagReader/browserTagReader'
import { browserTokenStore } from './tokenStore/browserTokenStore'
import { browserWebBuild } from './webBuild/browserWebBuild'

export function browserDevices(serverUrl = location.origin): Devices {
    return {
        alarm: browserAlarm(),
        camera: systemCamera,
        clock: Date,
        handset: browserHandset,
        locator: browserLocator(),
        network: systemNetwork(serverUrl),
        passkeys: browserPasskeys,
        photoFiles: browserPhotoFiles(),
        printer: browserPrinter(),
        pushOver: socketPushGateway,
        storage: AsyncStorage,
        tagReader: browserTagReader,
        tokenStore: browserTokenStore(localStorage),
        webBuild: browserWebBuild,
    }
}
