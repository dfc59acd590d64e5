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
/** Holds the id of the user whose choice the server has yet to hear. */
const UNSENT_KEY = 'wardline.languageUnsent'

export type LanguageChoice = Language | 'device'

export interface LanguageSetting {
    readonly store: StoreApi<{ readonly choice: LanguageChoice }>
    readonly restore: () => Promise<void>
    readonly start: () => Dispose
    readonly choose: (choice: LanguageChoice) => Promise<void>
}

/** The choice belongs to the device. Making one also sets the language of the user's mail, which signing in leaves alone. */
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
    let unsentUserId: string | null | undefined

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
        limit(async () => {
            const user = getUser(session.store.getState())
            if (!user || user.id !== unsentUserId) return
            const sent = getLanguage()
            await session.changeProfile({ language: sent })
            if (sent !== getLanguage()) return
            unsentUserId = null
            await storage
                .removeItem(UNSENT_KEY)
                .catch(errorLog.catchAs('language.write'))
        }).catch(ignoreApiError)
    }

    return {
        store,
        start: () => {
            syncToServer()
            return onReconnect(connectivity, syncToServer)
        },
        restore: async () => {
            const stored = await storage
                .getItem(KEY)
                .catch(errorLog.catchAs('language.read'))
            unsentUserId = await storage
                .getItem(UNSENT_KEY)
                .catch(errorLog.catchAs('language.read'))
            await apply(language.safeParse(stored).data ?? 'device')
        },
        choose: async (choice) => {
            await apply(choice)
            unsentUserId = getUser(session.store.getState())?.id ?? ''
            await Promise.all([
                storage.setItem(KEY, choice),
                storage.setItem(UNSENT_KEY, unsentUserId),
            ]).catch(errorLog.catchAs('language.write'))
            syncToServer()
        },
    }
}
