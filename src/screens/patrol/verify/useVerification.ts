import type { Fix } from '@wardline/domain/geo/position'
import { isRepeatedTagRead } from '@wardline/domain/rounds/attempts'
import {
    evaluateEvidence,
    evaluateTag,
    findRetakeReason,
} from '@wardline/domain/rounds/evidence'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { toServerTime } from '@wardline/domain/time/capture'
import { SECOND } from '@wardline/domain/time/units'
import { useRef, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useServices } from '../../../context/ServicesContext'
import { useEverySecond } from '../../../context/useEverySecond'
import {
    type CollectedItem,
    EMPTY_DRAFT,
    getUsableEvidence,
    type UsableEvidence,
    type VisitDraft,
} from './visitDraft'

/** After this long, a tag that was read at the wrong checkpoint must be read again for its own. */
const MAX_WRONG_TAG_AGE = 30 * SECOND

export interface Verification {
    readonly draft: VisitDraft & UsableEvidence
    /** Returns false while the checkpoint's own tag is still awaited. */
    readonly addTag: (uid: string) => boolean
    /** Never saves by itself: a photo taken in the dark must be seen before it becomes the record. */
    readonly addPhoto: (photoId: string) => void
    readonly confirm: () => void
    readonly clearWrongTag: () => void
    readonly switchToTagOwner: () => void
}

interface VerificationOptions {
    readonly round: Round
    readonly visit: Visit
    readonly fix: Fix | null
    readonly onPhotoDue: (visit: Visit) => void
    readonly onSwitchTo: (visit: Visit) => void
    readonly onVerified: (visit: Visit) => void
}

/** Collects evidence in any order, and saves the visit as soon as every required method passes. */
export function useVerification({
    round,
    visit,
    fix,
    onPhotoDue,
    onSwitchTo,
    onVerified,
}: VerificationOptions): Verification {
    const { patrol, clock, devices } = useServices()
    const { haptic } = devices.system
    const [drafts, setDrafts] = useState<Record<number, VisitDraft>>({})
    const reported = useRef(new Set<string>())
    const getDraft = ({ seq }: Visit): VisitDraft => drafts[seq] ?? EMPTY_DRAFT
    const selectUsable = useShallow((now: number) =>
        getUsableEvidence(visit.checkpoint, getDraft(visit), now),
    )
    const usable = useEverySecond(() => selectUsable(devices.clock.now()))

    function collect(value: string): CollectedItem {
        return { value, at: devices.clock.now(), fix }
    }

    function updateDraft({ seq }: Visit, change: Partial<VisitDraft>): void {
        setDrafts((all) => ({
            ...all,
            [seq]: { ...EMPTY_DRAFT, ...all[seq], ...change },
        }))
    }

    function fail(target: Visit, error: unknown): void {
        haptic('failure')
        updateDraft(target, { saving: false, error: (error as Error).message })
    }

    function addEvidence(target: Visit, change: Partial<VisitDraft>): void {
        const now = devices.clock.now()
        const { tagUid, photoId, retakeTag } = getUsableEvidence(
            target.checkpoint,
            { ...getDraft(target), ...change },
            now,
        )
        const evidence = { tagUid, photoId, fix }
        const { shortfalls } = evaluateEvidence(
            target.checkpoint,
            evidence,
            now,
        )
        const saving = shortfalls.length === 0
        updateDraft(target, { ...change, wrongTag: null, error: null, saving })
        if (!saving) {
            haptic(retakeTag ? 'failure' : 'tick')
            if (change.tag && tagUid && shortfalls.includes('no_photo'))
                onPhotoDue(target)
            return
        }
        patrol
            .verify(round.id, {
                checkpointId: target.checkpoint.id,
                ...evidence,
            })
            .then(
                () => {
                    haptic('success')
                    updateDraft(target, EMPTY_DRAFT)
                    onVerified(target)
                },
                (error: unknown) => {
                    fail(target, error)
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

    function addTag(uid: string): boolean {
        const tag = collect(uid)
        const phoneTime = tag.at
        if (evaluateTag(visit.checkpoint, uid) === null) {
            addEvidence(visit, { tag })
            return findRetakeReason(visit.checkpoint, tag, phoneTime) === null
        }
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
        updateDraft(visit, { wrongTag: { ...tag, owner } })
        reportOnce(uid)
        return false
    }

    return {
        draft: { ...getDraft(visit), ...usable },
        addTag,
        addPhoto: (photoId) => {
            updateDraft(visit, { photo: collect(photoId) })
        },
        confirm: () => {
            addEvidence(visit, {})
        },
        clearWrongTag: () => {
            updateDraft(visit, { wrongTag: null, error: null })
        },
        switchToTagOwner: () => {
            const { wrongTag } = getDraft(visit)
            if (!wrongTag?.owner) return
            updateDraft(visit, { wrongTag: null, error: null })
            onSwitchTo(wrongTag.owner)
            if (devices.clock.now() - wrongTag.at <= MAX_WRONG_TAG_AGE)
                addEvidence(wrongTag.owner, { tag: wrongTag })
        },
    }
}
