import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import type { LiveFeed } from '../live/liveFeed'
import type { Sos } from './sos/sos'

/** The first that has a prompt is shown. A welfare check leads, because no answer to it raises an emergency. */
const SOURCES = ['welfare', 'help'] as const
type PromptSource = (typeof SOURCES)[number]

/** A question that the patroller must answer now. */
export interface Prompt {
    readonly id: string
    /** The path of the screen that takes the answer. */
    readonly href: `/patrol/${string}`
    readonly signal: 'ring' | 'vibrate'
    /** For the tab's title and the system's notification. */
    readonly title: string
    readonly body: string
}

export interface Prompts {
    /** What the phone is asking now. It is null throughout the patroller's own SOS, since they may be hiding. */
    readonly store: StoreApi<{ readonly prompt: Prompt | null }>
    readonly start: () => Dispose
    /** Replaces that source's prompt. Null withdraws it. */
    readonly set: (source: PromptSource, prompt: Prompt | null) => void
}

interface PromptsDeps extends Core {
    readonly live: LiveFeed
    readonly sos: Sos
}

/** The one user of a patroller's alarm. `useOpenPrompt` opens the prompt's screen. */
export function createPrompts({
    devices: { alarm },
    live,
    sos,
}: PromptsDeps): Prompts {
    const store = createStore(() => ({ prompt: null as Prompt | null }))
    const bySource = new Map<PromptSource, Prompt | null>()

    function update(): void {
        const first = SOURCES.map((name) => bySource.get(name)).find(Boolean)
        const prompt = first && !sos.needsSilence() ? first : null
        if (shallow(prompt, store.getState().prompt)) return
        alarm[prompt?.signal ?? 'silence']()
        alarm.setNotification(
            prompt && {
                tag: prompt.id,
                title: prompt.title,
                body: prompt.body,
            },
        )
        store.setState({ prompt })
    }

    return {
        store,
        start: () => {
            void sos.restored().then(update)
            return combineDisposers(
                () => {
                    bySource.clear()
                    update()
                },
                sos.store.subscribe(update),
                live.store.subscribe(update),
            )
        },
        set: (source, prompt) => {
            bySource.set(source, prompt)
            update()
        },
    }
}
