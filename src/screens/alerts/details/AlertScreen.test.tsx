import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { AlertFacts } from '@wardline/domain/alerts/schemas'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { HOUR } from '@wardline/domain/time/units'
import { resolvedBy, takenBy, wrongTagAlert } from '../../../test/deskSamples'
import { openOffice } from '../../../test/openOffice'
import {
    DEPOT,
    NIGHT,
    PEOPLE,
    sampleAlert,
    sampleRound,
} from '../../../test/samples'
import { ScriptedRefusal } from '../../../test/scriptedNetwork'

const button = (name: string | RegExp) => screen.getByRole('button', { name })

test('an SOS with no position of its own is placed by its round, with everything needed to send help', async () => {
    const own = sampleRound({
        status: 'in_progress',
        patroller: PEOPLE.patroller,
    })
    const other = sampleRound({
        status: 'in_progress',
        patroller: { ...PEOPLE.admin, name: 'Mina Park' },
    })
    const positions = [own, other].map(({ id, patroller }, index) => ({
        roundId: id,
        userId: patroller.id,
        ...offsetPoint(DEPOT, index * 240, 0),
        accuracyM: 8,
        at: NIGHT,
    }))
    const emergency = sampleAlert({ round: own })
    const timeline = (
        [
            'raised',
            'shown',
            'shown',
            'renotified',
            'renotified',
            'renotified',
        ] as const
    ).map((kind, seq) => ({
        seq,
        kind,
        at: NIGHT,
        by: null,
        text: null,
        count: seq,
    }))
    const { devices, user } = await openOffice(`/alert/${emergency.id}`, {
        alerts: [emergency],
        rounds: [own, other],
        positions,
        timeline,
    })

    for (const text of [
        'Send the mobile unit to gate B.',
        /240 m away/,
        'SOS pressed',
        'Shown on 2 desks',
        'Desks notified again, 3 times',
    ])
        expect(await screen.findByText(text)).toBeOnTheScreen()
    expect(screen.queryByText('Shown on 1 desk')).not.toBeOnTheScreen()

    await user.press(button('Copy coordinates'))
    await user.press(button('Copy address'))
    await user.press(button(/Call$/))
    expect(devices.system.copy.mock.calls).toEqual([
        ['51.50740, -0.02180'],
        ['Harbour Depot, 14 Quay Road'],
    ])
    expect(devices.system.dial).toHaveBeenCalledWith('+447700900123')
})

test.each<[AlertFacts, string]>([
    [
        {
            type: 'late_checkpoint',
            checkpointName: 'Roof',
            maxGapMin: 10,
            since: NIGHT,
        },
        'Amara Osei was due at Roof, and verified no checkpoint in the 10 min after 01:00.',
    ],
    [
        {
            type: 'missed_round',
            scheduledStart: NIGHT - HOUR,
            windowEnd: NIGHT,
            assigneeNames: [],
        },
        'Nobody started Night perimeter between 00:00 and 01:00.',
    ],
    [
        {
            type: 'high_occurrence',
            occurrenceId: DEPOT.id,
            category: 'damage',
            severity: 'high',
            description: 'Door forced',
            photoIds: [],
        },
        'Amara Osei reported: “Door forced”',
    ],
    [
        { ...wrongTagAlert().facts, tagBelongsTo: 'Roof' },
        'Amara Osei read the tag of Roof while verifying Side door.',
    ],
    [
        { type: 'incomplete_round', missedCount: 2, checkpointCount: 3 },
        'Night perimeter ended with 2 of 3 checkpoints missed.',
    ],
    [
        { type: 'lost_contact', lastContactAt: NIGHT },
        'The phone of Amara Osei fell silent at 01:00, during Night perimeter.',
    ],
])(
    'an alert says what happened in a sentence (%#)',
    async (facts, sentence) => {
        const round = sampleRound()
        const alert = wrongTagAlert({ facts, round })
        await openOffice(`/alert/${alert.id}`, {
            alerts: [alert],
            rounds: [round],
        })

        expect(screen.getByText(sentence)).toBeOnTheScreen()
    },
)

test('when a colleague resolved first, the dialog names them and offers to save a note', async () => {
    const alert = wrongTagAlert()
    const resolved = resolvedBy(PEOPLE.admin, alert)
    const { server, user, publish } = await openOffice(`/alert/${alert.id}`, {
        alerts: [alert],
    })
    server.on(alertsApi.addNote, resolved)
    server.on(alertsApi.resolve, () => {
        throw new ScriptedRefusal(
            409,
            'Helen Marsh has already resolved this alert.',
        )
    })

    await user.press(button('Resolve with a note'))
    expect(screen.getByText(/^Wrong tag.* · Amara Osei/)).toBeOnTheScreen()
    await user.paste(screen.getByLabelText('What was done'), 'Tag replaced')
    await user.press(button('Resolve'))
    await publish(resolved)
    expect(
        screen.getByText(/^Helen Marsh has already resolved/),
    ).toBeOnTheScreen()
    await user.press(button('Save as a note'))

    const [{ body: tried }] = server.callsTo(alertsApi.resolve)
    expect(server.callsTo(alertsApi.addNote)).toMatchObject([
        { body: { clientId: tried.clientId, note: 'Tag replaced' } },
    ])
})

test('a resolution that is reworded after its reply was lost can be saved as a note', async () => {
    const alert = wrongTagAlert()
    const resolved = resolvedBy(PEOPLE.operator, alert)
    const { server, user, publish } = await openOffice(`/alert/${alert.id}`, {
        alerts: [alert],
    })
    async function tryResolving(note: string, status: number) {
        server.on(alertsApi.resolve, () => {
            throw new ScriptedRefusal(status, 'Not done.')
        })
        await user.paste(screen.getByLabelText('What was done'), note)
        await user.press(button('Resolve'))
    }

    await user.press(button('Resolve with a note'))
    await tryResolving(resolved.resolved.note, 504)
    await publish(resolved)
    await tryResolving('Tag replaced at last', 409)

    expect(button('Save as a note')).toBeOnTheScreen()
})

test('an unsaved resolution stays on the panel until it is discarded', async () => {
    const alert = wrongTagAlert()
    const { user } = await openOffice(`/alert/${alert.id}`, { alerts: [alert] })

    await user.press(button('Resolve with a note'))
    await user.paste(screen.getByLabelText('What was done'), 'Tag is loose')
    await user.press(button('Close'))
    await user.press(button(/“Tag is loose”/))
    expect(screen.getByDisplayValue('Tag is loose')).toBeOnTheScreen()
    await user.press(button(/Discard the draft/))

    expect(screen.queryByText(/Tag is loose/)).not.toBeOnTheScreen()
})

test('the inbox acknowledges several routine alerts at once, leaves emergencies out, and says who got there first', async () => {
    const [mine, theirs] = [wrongTagAlert(), wrongTagAlert()]
    const { server, user } = await openOffice('/alerts', {
        alerts: [sampleAlert(), mine, theirs],
    })
    server.on(alertsApi.acknowledgeSeveral, {
        alerts: [takenBy(PEOPLE.operator, mine), takenBy(PEOPLE.admin, theirs)],
    })

    await user.press(button('Select several'))
    await user.press(button('Select all'))
    await user.press(button(/Acknowledge$/))

    expect(
        await screen.findByText(
            '1 alert acknowledged. Already handled by Helen Marsh: 1',
        ),
    ).toBeOnTheScreen()
    expect(screen.getByText('Taken by Helen Marsh')).toBeOnTheScreen()
    expect(
        new Set(server.callsTo(alertsApi.acknowledgeSeveral)[0].body.alertIds),
    ).toEqual(new Set([mine.id, theirs.id]))
})

test('a resolution that is reopened while it is being saved closes once it is, and cannot be saved again', async () => {
    const alert = wrongTagAlert()
    const { server, user } = await openOffice(`/alert/${alert.id}`, {
        alerts: [alert],
    })
    const reply = Promise.withResolvers()
    server.on(alertsApi.resolve, () => reply.promise)

    await user.press(button('Resolve with a note'))
    await user.paste(screen.getByLabelText('What was done'), 'Tag is loose')
    await user.press(button('Resolve'))
    await user.press(button('Close'))
    await user.press(button(/“Tag is loose”/))
    await act(async () => reply.resolve(alert))

    expect(screen.queryByDisplayValue('Tag is loose')).not.toBeOnTheScreen()
})

test('an SOS from no known site does not say that the firm has no contacts', async () => {
    const emergency = sampleAlert({ site: null })
    await openOffice(`/alert/${emergency.id}`, { alerts: [emergency] })

    expect(await screen.findByText(/^The site is not known/)).toBeOnTheScreen()
    expect(screen.queryByText(/^No contacts yet/)).not.toBeOnTheScreen()
})
