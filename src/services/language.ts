import { language, type Language } from '@wardline/domain/locales/languages'
import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '../device/devices'
import { getDeviceLanguage, translator } from '../i18n/translator'
import {
    onReconnect,
    type ConnectivityStore,
} from '../stores/connectivityStore'
import { getUser } from '../stores/sessionStore'
import { ignoreApiError } from './apiError'
import type { Dispose } from './dispose'
import type { ErrorLog } from './errorLog/errorLog'
import { setPageLanguage } from './pageLanguage'
import type { Session } from './session'

const KEY = 'wardline.language'

export type LanguageChoice = Language | 'device'

export interface LanguageSetting {
    readonly store: StoreApi<{ readonly choice: LanguageChoice }>
    readonly restore: () => Promise<void>
    readonly start: () => Dispose
    readonly choose: (choice: LanguageChoice) => Promise<void>
}

/** The choice belongs to the device. The server is told of it, so that mail comes in the same language. */
export function createLanguageSetting(
    storage: KeyValueStorage,
    session: Session,
    connectivity: ConnectivityStore,
    errorLog: ErrorLog,
): LanguageSetting {
    const store: LanguageSetting['store'] = createStore(() => ({
        choice: 'device',
    }))
    const limit = pLimit(1)
    let isUnsynced = false

    function getLanguage(): Language {
        const { choice } = store.getState()
        return choice === 'device' ? getDeviceLanguage() : choice
    }

    async function apply(choice: LanguageChoice): Promise<void> {
        store.setState({ choice })
        setPageLanguage(getLanguage())
        await translator.changeLanguage(getLanguage())
    }

    function syncToServer(): void {
        void limit(async () => {
            const user = getUser(session.store.getState())
            isUnsynced = false
            if (!user || user.language === getLanguage()) return
            await session
                .changeProfile({ language: getLanguage() })
                .catch((error: unknown) => {
                    ignoreApiError(error)
                    isUnsynced = true
                })
        })
    }

    return {
        store,
        // Only at sign-in. At each change of the account, two devices in different languages would overwrite each other for ever.
        start: () => {
            syncToServer()
            return onReconnect(connectivity, () => {
                if (isUnsynced) syncToServer()
            })
        },
        restore: async () => {
            const stored = await storage
                .getItem(KEY)
                .catch(errorLog.catchAs('language.read'))
            await apply(language.safeParse(stored).data ?? 'device')
        },
        choose: async (choice) => {
            await apply(choice)
            syncToServer()
            await storage
                .setItem(KEY, choice)
                .catch(errorLog.catchAs('language.write'))
        },
    }
}
