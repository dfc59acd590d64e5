import { normaliseUid } from '@wardline/domain/sites/tagUid'
import { SECOND } from '@wardline/domain/time/units'
import { Platform } from 'react-native'
import NfcManager, {
    NfcAdapter,
    NfcError,
    NfcTech,
} from 'react-native-nfc-manager'
import { catchDeviceError } from '../diagnostics/deviceErrors'
import type { TagCheck, TagReader } from './tagReader'
import { parseAndroidUid } from './androidUid'

// On iOS `Ndef` matches every tag, blank ones too. On Android it would miss those.
const { technologies, parseUid } =
    Platform.OS === 'ios'
        ? { technologies: [NfcTech.Ndef], parseUid: normaliseUid }
        : {
              technologies: [NfcTech.NfcA, NfcTech.NfcV],
              parseUid: parseAndroidUid,
          }

// Without reader mode, Android pauses the app at each tag, which interrupts its location updates.
const READER_MODE = {
    isReaderModeEnabled: true,
    readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_V |
        NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
}

// An iPhone finds a tag that is still held to it again at once.
const RESTART_DELAY = SECOND
// The last tag of a round is still against the phone when its screen closes.
const RELEASE_DELAY = 3 * SECOND

function request(prompt: string): Promise<NfcTech | null> {
    return NfcManager.requestTechnology(technologies, {
        alertMessage: prompt,
        ...READER_MODE,
    })
}

/** Undefined where the wait has been cancelled meanwhile. */
async function requestAgain(
    prompt: string,
    signal: AbortSignal,
): Promise<NfcTech | null | undefined> {
    if (Platform.OS === 'android') {
        await NfcManager.cancelTechnologyRequest()
        return signal.aborted ? undefined : request(prompt)
    }
    // iOS refuses a new sheet while the last is still closing, so the open one is used again.
    await NfcManager.setAlertMessageIOS(prompt)
    await new Promise<void>((resolve) => setTimeout(resolve, RESTART_DELAY))
    const isOpen = await NfcManager.isTagSessionAvailableIOS()
    return isOpen ? NfcManager.restartTechnologyRequestIOS() : undefined
}

async function waitForTag(
    prompt: string,
    signal: AbortSignal,
    check?: TagCheck,
): Promise<string | null> {
    try {
        await NfcManager.start()
        let connected = signal.aborted ? undefined : await request(prompt)
        while (connected !== undefined && !signal.aborted) {
            const tag =
                connected && (await NfcManager.getTag({ readNdef: false }))
            // There is none where the phone only brushed past the tag.
            const uid = tag?.id ? parseUid(tag.id) : null
            const nextPrompt = uid ? check?.(uid) : prompt
            if (!nextPrompt) return uid
            connected = await requestAgain(nextPrompt, signal)
        }
    } catch (error) {
        const isCancelled =
            error instanceof NfcError.UserCancel ||
            error instanceof NfcError.Timeout
        if (!isCancelled && !signal.aborted) throw error
    }
    return null
}

/** Frees the radio once the wait is over or cancelled. */
async function freeRadio(
    wait: Promise<unknown>,
    signal: AbortSignal,
): Promise<void> {
    const progress = { isOver: false }
    await new Promise<unknown>((resolve) => {
        signal.addEventListener('abort', resolve)
        void Promise.allSettled([wait]).then(() => {
            progress.isOver = true
            signal.removeEventListener('abort', resolve)
            resolve(null)
        })
    })
    // Android takes three steps to open a request, and ignores a cancel that comes between them.
    do await NfcManager.cancelTechnologyRequest()
    while (!progress.isOver)
}

export function createPhoneTagReader(): TagReader {
    // The radio takes one request at a time, and Android needs a second to close one.
    let radioFree = Promise.resolve()

    let holders = 0

    // The library ends reader mode after each read, unless it was on before.
    async function holdReaderMode(): Promise<void> {
        if (holders > 0)
            await NfcManager.registerTagEvent(READER_MODE).catch(
                catchDeviceError('nfc.read'),
            )
    }

    async function release(): Promise<void> {
        holders -= 1
        if (holders === 0)
            await NfcManager.unregisterTagEvent().catch(
                catchDeviceError('nfc.read'),
            )
    }

    function hold(): () => void {
        holders += 1
        radioFree = radioFree.then(holdReaderMode)
        return () => {
            setTimeout(() => {
                radioFree = radioFree.then(release)
            }, RELEASE_DELAY)
        }
    }

    return {
        coversScreen: Platform.OS === 'ios',
        hold: Platform.OS === 'android' ? hold : undefined,
        state: async () => {
            if (!(await NfcManager.isSupported())) return 'absent'
            return (await NfcManager.isEnabled()) ? 'ready' : 'off'
        },
        read: (prompt, signal, check) => {
            // Android drops reader mode whenever NFC is switched off.
            const wait = radioFree
                .then(holdReaderMode)
                .then(() => waitForTag(prompt, signal, check))
            radioFree = radioFree.then(() => freeRadio(wait, signal))
            return wait
        },
        openSettings: async () => {
            // An iPhone has no switch for NFC.
            if (Platform.OS === 'android') await NfcManager.goToNfcSetting()
        },
    }
}
