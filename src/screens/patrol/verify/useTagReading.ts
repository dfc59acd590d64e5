import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../../context/ServicesContext'

// Android's quick settings turn NFC on without the app ever leaving the front.
const LOOK_AGAIN_EVERY = 2 * SECOND

export type TagPhase = 'reading' | 'stopped' | 'failed' | 'off' | 'absent'

export interface TagReading {
    readonly phase: TagPhase
    readonly restart: () => void
}

/** Reads for a checkpoint's tag until `takeTag` takes one, or until there is no checkpoint to read for. */
export function useTagReading(
    sought: Checkpoint | null,
    takeTag: (uid: string) => boolean,
): TagReading {
    const { t } = useTranslation()
    const { tagReader, system } = useServices().devices
    const [phase, setPhase] = useState<TagPhase>(
        tagReader.coversScreen ? 'stopped' : 'reading',
    )
    // A reader that covers SOS is opened only at the tag, never for the walk there.
    const askedFor = useRef<string>(undefined)
    const [starts, restart] = useReducer((count: number) => count + 1, 0)
    const take = useEffectEvent(takeTag)
    const soughtId = sought?.id
    const prompt = t('patrol.verify.tagPrompt', { name: sought?.name ?? '' })

    useEffect(() => {
        if (soughtId === undefined) return
        const reading = new AbortController()
        const { signal } = reading

        async function read(): Promise<TagPhase> {
            const uid = await tagReader.read(prompt, signal)
            if (uid === null || signal.aborted) return 'stopped'
            return take(uid) ? 'reading' : read()
        }

        function show(next: TagPhase): void {
            if (signal.aborted) return
            if (next === 'failed') system.haptic('failure')
            if (next !== 'reading') askedFor.current = undefined
            setPhase(next)
        }

        tagReader
            .state()
            .then((state) => {
                if (state !== 'ready') return state
                if (tagReader.coversScreen && askedFor.current !== soughtId)
                    return 'stopped'
                show('reading')
                return signal.aborted ? 'stopped' : read()
            })
            .then(show, () => {
                show('failed')
            })
        return () => {
            reading.abort()
        }
    }, [tagReader, system, soughtId, prompt, starts])

    useEffect(() => {
        if (phase !== 'off' || soughtId === undefined) return
        const ticker = setInterval(restart, LOOK_AGAIN_EVERY)
        return () => {
            clearInterval(ticker)
        }
    }, [phase, soughtId])

    return {
        phase,
        restart: () => {
            askedFor.current = soughtId
            restart()
        },
    }
}
