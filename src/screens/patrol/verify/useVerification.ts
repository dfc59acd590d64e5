import type { Fix } from '@wardline/domain/geo/position'
import { isRepeatedTagRead } from '@wardline/domain/rounds/attempts'
import { evaluateEvidence, evaluateTag } from '@wardline/domain/rounds/evidence'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { toServerTime } from '@wardline/domain/time/capture'
import { SECOND } from '@wardline/domain/time/units'
import { useRef, useState } from 'react'
import { useServices } from '../../../context/ServicesContext'

/** After this long, a tag that was read at the wrong checkpoint must be read again for its own. */
const STRAY_TAG_KEEPS = 30 * SECOND

interface StrayTag {
    readonly uid: string
    readonly at: number
    /** The visit on this round whose tag it is. */
    readonly owner: Visit | undefined
}

/** What has been gathered at a checkpoint so far. */
export interface Trial {
    readonly tagUid: string | null
    readonly photoId: string | null
    readonly stray: StrayTag | null
    readonly saving: boolean
    readonly failure: string | null
}

const UNTRIED: Trial = {
    tagUid: null,
    photoId: null,
    stray: null,
    saving: false,
    failure: null,
}

export interface Verification {
    readonly trial: Trial
    /** False for the echo of the tag that was just verified. */
    readonly offerTag: (uid: string) => boolean
    /** Never saves by itself: a photo taken in the dark must be seen before it becomes the record. */
    readonly offerPhoto: (photoId: string) => void
    readonly confirm: () => void
    readonly forgetStray: () => void
    readonly followStray: () => void
}

interface VerificationParts {
    readonly round: Round
    readonly visit: Visit
    readonly fix: Fix | null
    readonly onPhotoDue: () => void
    readonly onTurnTo: (visit: Visit) => void
    readonly onVerified: (visit: Visit) => void
}

/** Gathers evidence in any order, and saves the visit at the moment when every required method passes. */
export function useVerification({
    round,
    visit,
    fix,
    onPhotoDue,
    onTurnTo,
    onVerified,
}: VerificationParts): Verification {
    const { patrol, clock, devices } = useServices()
    const { haptic } = devices.system
    const [trials, setTrials] = useState<Record<number, Trial>>({})
    const reported = useRef(new Set<string>())
    const trialAt = ({ seq }: Visit): Trial => trials[seq] ?? UNTRIED

    function note({ seq }: Visit, change: Partial<Trial>): void {
        setTrials((all) => ({
            ...all,
            [seq]: { ...UNTRIED, ...all[seq], ...change },
        }))
    }

    function fail(at: Visit, error: unknown): void {
        haptic('failure')
        note(at, { saving: false, failure: (error as Error).message })
    }

    function gather(at: Visit, piece: Partial<Trial>): void {
        const { tagUid, photoId } = { ...trialAt(at), ...piece }
        const evidence = { tagUid, photoId, fix }
        const { shortfalls } = evaluateEvidence(
            at.checkpoint,
            evidence,
            devices.clock.now(),
        )
        const saving = shortfalls.length === 0
        note(at, { ...piece, stray: null, failure: null, saving })
        if (!saving) {
            haptic('tick')
            if (piece.tagUid && shortfalls.includes('no_photo')) onPhotoDue()
            return
        }
        patrol
            .verify(round.id, { checkpointId: at.checkpoint.id, ...evidence })
            .then(
                () => {
                    haptic('success')
                    note(at, UNTRIED)
                    onVerified(at)
                },
                (error: unknown) => {
                    fail(at, error)
                },
            )
    }

    function reportOnce(tagUid: string): void {
        const key = `${visit.seq} ${tagUid}`
        if (reported.current.has(key)) return
        reported.current.add(key)
        patrol
            .wrongTag(round.id, { checkpointId: visit.checkpoint.id, tagUid })
            .catch((error: unknown) => {
                reported.current.delete(key)
                fail(visit, error)
            })
    }

    function offerTag(uid: string): boolean {
        if (evaluateTag(visit.checkpoint, uid) === null) {
            gather(visit, { tagUid: uid })
            return true
        }
        const phoneTime = devices.clock.now()
        if (
            isRepeatedTagRead(
                round,
                uid,
                toServerTime(phoneTime, {
                    phoneTime,
                    receivedAt: clock.now(),
                }),
            )
        )
            return false

        haptic('failure')
        const owner = round.visits.find(
            ({ checkpoint }) => evaluateTag(checkpoint, uid) === null,
        )
        note(visit, { stray: { uid, at: phoneTime, owner } })
        reportOnce(uid)
        return true
    }

    return {
        trial: trialAt(visit),
        offerTag,
        offerPhoto: (photoId) => {
            note(visit, { photoId })
        },
        confirm: () => {
            gather(visit, {})
        },
        forgetStray: () => {
            note(visit, { stray: null, failure: null })
        },
        followStray: () => {
            const { stray } = trialAt(visit)
            if (!stray?.owner) return
            note(visit, { stray: null, failure: null })
            onTurnTo(stray.owner)
            if (devices.clock.now() - stray.at <= STRAY_TAG_KEEPS)
                gather(stray.owner, { tagUid: stray.uid })
        },
    }
}
