import { expect, test } from '@jest/globals'
import { MINUTE } from '@wardline/domain/time/units'
import { getFormats } from '../../i18n/formats'
import { translator } from '../../i18n/translator'
import { toBoardRounds } from '../../services/live/roundUrgency'
import {
    DEPOT,
    NIGHT,
    PEOPLE,
    sampleAlert,
    sampleRound,
} from '../../test/samples'
import { createPatrollerMarkers } from './liveScene'

const [first, second] = [PEOPLE.admin, PEOPLE.patroller]

test.each([
    ['first', 'emergency', first],
    ['second', 'patroller', second],
])(
    "an SOS from a shared round's %s guard flags the round, and its marker is of the kind %s",
    (_place, kind, caller) => {
        const round = sampleRound({
            status: 'in_progress',
            patroller: first,
            coPatrollers: [second],
            nextDueAt: NIGHT + 15 * MINUTE,
        })
        const alerts = [sampleAlert({ patroller: caller, position: null })]
        const seen = {
            ...DEPOT,
            roundId: round.id,
            userId: first.id,
            accuracyM: 8,
            at: NIGHT,
        }

        const board = toBoardRounds([round], alerts, NIGHT)

        expect(board).toMatchObject([{ urgency: 'sos' }])
        expect(
            createPatrollerMarkers(
                { t: translator.t, formats: getFormats('en'), now: NIGHT },
                board,
                new Map([[round.id, seen]]),
                alerts,
                [],
            ),
        ).toMatchObject([{ kind }])
    },
)
