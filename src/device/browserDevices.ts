import AsyncStorage from '@react-native-async-storage/async-storage'
import { createBrowserAlarm } from './alarm/browserAlarm'
import { browserCamera } from './camera/browserCamera'
import type { Devices } from './devices'
import { browserDiagnostics } from './diagnostics/browserDiagnostics'
import { browserSystem } from './system/browserSystem'
import { createBrowserLocator } from './locator/browserLocator'
import { createNetwork } from './network/createNetwork'
import { browserPasskeys } from './passkeys/browserPasskeys'
import { createBrowserPhotoFiles } from './photoFiles/browserPhotoFiles'
import { createBrowserFileSharer } from './fileSharer/browserFileSharer'
import { createSocketPushGateway } from './push/socketPushGateway'
import { browserTagReader } from './tagReader/browserTagReader'
import { createBrowserTokenStore } from './tokenStore/browserTokenStore'
import { browserWebBuild } from './webBuild/browserWebBuild'

export function createBrowserDevices(serverUrl = location.origin): Devices {
    return {
        alarm: createBrowserAlarm(),
        camera: browserCamera,
        clock: Date,
        diagnostics: browserDiagnostics,
        system: browserSystem,
        locator: createBrowserLocator(),
        network: createNetwork(serverUrl),
        passkeys: browserPasskeys,
        photoFiles: createBrowserPhotoFiles(),
        fileSharer: createBrowserFileSharer(),
        createPushGateway: createSocketPushGateway,
        storage: AsyncStorage,
        tagReader: browserTagReader,
        tokenStore: createBrowserTokenStore(localStorage),
        webBuild: browserWebBuild,
    }
}
