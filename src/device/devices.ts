import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import type { Clock } from '@wardline/domain/time/units'
import type { Alarm } from './alarm/alarm'
import type { Camera } from './camera/camera'
import type { Diagnostics } from './diagnostics/diagnostics'
import type { System } from './system/system'
import type { Locator } from './locator/locator'
import type { Network } from './network/network'
import type { Notifier } from './notifier/notifier'
import type { Passkeys } from './passkeys/passkeys'
import type { PhotoFiles } from './photoFiles/photoFiles'
import type { FileSharer } from './fileSharer/fileSharer'
import type { PushGateway, PushSocket } from './push/pushGateway'
import type { TagReader } from './tagReader/tagReader'
import type { TokenStore } from './tokenStore/tokenStore'
import type { WebBuild } from './webBuild/webBuild'

export type KeyValueStorage = Pick<
    AsyncStorageStatic,
    'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet'
>

/** All that the app needs from the phone or the browser. An entry point hands these in. */
export interface Devices {
    readonly alarm: Alarm
    readonly camera: Camera
    /** The device's own clock, right or wrong. */
    readonly clock: Clock
    readonly diagnostics: Diagnostics
    readonly system: System
    readonly locator: Locator
    readonly network: Network
    /** Absent in a browser, which cannot schedule a notification and whose hidden tab keeps running. */
    readonly notifier?: Notifier
    readonly passkeys: Passkeys
    readonly photoFiles: PhotoFiles
    readonly fileSharer: FileSharer
    readonly createPushGateway: (socket: PushSocket) => PushGateway
    readonly storage: KeyValueStorage
    readonly tagReader: TagReader
    readonly tokenStore: TokenStore
    /** Absent on a phone, which is updated from its app store. */
    readonly webBuild?: WebBuild
}
