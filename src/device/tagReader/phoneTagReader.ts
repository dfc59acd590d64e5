import { normaliseUid } from '@wardline/domain/sites/tagUid'
import { Platform } from 'react-native'
import NfcManager, {
    NfcAdapter,
    NfcError,
    NfcTech,
} from 'react-native-nfc-manager'
import type { TagReader } from './tagReader'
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

async function waitForTag(
    prompt: string,
    signal: AbortSignal,
): Promise<string | null> {
    try {
        await NfcManager.start()
        while (!signal.aborted) {
            const connected = await NfcManager.requestTechnology(technologies, {
                alertMessage: prompt,
                ...READER_MODE,
            })
            const tag =
                connected && (await NfcManager.getTag({ readNdef: false }))
            if (tag?.id) return parseUid(tag.id)
            // The phone only brushed past the tag.
            await NfcManager.cancelTechnologyRequest()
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

    return {
        coversScreen: Platform.OS === 'ios',
        state: async () => {
            if (!(await NfcManager.isSupported())) return 'absent'
            return (await NfcManager.isEnabled()) ? 'ready' : 'off'
        },
        read: (prompt, signal) => {
            const wait = radioFree.then(() => waitForTag(prompt, signal))
            radioFree = radioFree.then(() => freeRadio(wait, signal))
            return wait
        },
        openSettings: async () => {
            // An iPhone has no switch for NFC.
            if (Platform.OS === 'android') await NfcManager.goToNfcSetting()
        },
    }
}
