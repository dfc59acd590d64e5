import { evaluateTag } from '@wardline/domain/rounds/evidence'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../../context/ServicesContext'

// Android's quick settings turn NFC on without any change of app state.
const NFC_POLL_INTERVAL = 2 * SECOND

export type TagPhase = 'reading' | 'stopped' | 'failed' | 'off' | 'absent'

export interface TagReading {
    readonly phase: TagPhase
    readonly restart: () => void
}

/** Reads tags until `onTag` returns true for one, or `target` becomes null. */
export function useTagReading(
    target: Checkpoint | null,
    onTag: (uid: string) => boolean,
): TagReading {
    const { t } = useTranslation()
    const { devices, errorLog } = useServices()
    const { tagReader, system } = devices
    const [phase, setPhase] = useState<TagPhase>(
        tagReader.coversScreen ? 'stopped' : 'reading',
    )
    // A system sheet hides the SOS button, so it opens only on request, at each checkpoint.
    const askedFor = useRef<string>(undefined)
    const [starts, restart] = useReducer((count: number) => count + 1, 0)
    const targetId = target?.id
    const prompt = t('patrol.verify.tagPrompt', { name: target?.name ?? '' })
    const checkTag = useEffectEvent((uid: string) => {
        if (onTag(uid)) return null
        return target && evaluateTag(target, uid)
            ? `${t('patrol.verify.wrongTag')}. ${prompt}`
            : prompt
    })

    useEffect(() => {
        if (targetId === undefined) return
        const reading = new AbortController()
        const { signal } = reading

        async function read(): Promise<TagPhase> {
            const uid = await tagReader.read(prompt, signal, (found) =>
                signal.aborted ? null : checkTag(found),
            )
            return uid === null ? 'stopped' : 'reading'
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
                if (tagReader.coversScreen && askedFor.current !== targetId)
                    return 'stopped'
                show('reading')
                return signal.aborted ? 'stopped' : read()
            })
            .then(show, (error: unknown) => {
                errorLog.record('nfc.read', error)
                show('failed')
            })
        return () => {
            reading.abort()
        }
    }, [errorLog, tagReader, system, targetId, prompt, starts])

    useEffect(() => {
        if (phase !== 'off' || targetId === undefined) return
        const interval = setInterval(restart, NFC_POLL_INTERVAL)
        return () => {
            clearInterval(interval)
        }
    }, [phase, targetId])

    return {
        phase,
        restart: () => {
            askedFor.current = targetId
            restart()
        },
    }
}
