import { expect, test } from '@jest/globals'
import { MINUTE } from '@wardline/domain/time/units'
import Papa from 'papaparse'
import { getFormats } from '../../i18n/formats'
import { translator } from '../../i18n/translator'
import { DEPOT, LONDON, NIGHT, PEOPLE, sampleRound } from '../../test/samples'
import { formatCell, getColumns } from './columns'
import { toCsv } from './csv'
import { getResponseFigures } from './figures'

const inLanguage = (language) => ({
    t: translator.getFixedT(language),
    formats: getFormats(language),
})
const english = inLanguage('en')

const CHANGE = Date.parse('2027-10-31T01:00Z')
const acrossTheChange = sampleRound({
    clock: {
        timeZone: 'Europe/London',
        offsetMin: 60,
        change: { at: CHANGE, offsetMin: 0 },
    },
    scheduledStart: CHANGE - 15 * MINUTE,
    startedAt: CHANGE - 15 * MINUTE,
    endedAt: CHANGE + 13 * MINUTE,
})
const acrossMidnight = sampleRound({
    scheduledStart: NIGHT - 70 * MINUTE,
    startedAt: NIGHT - 70 * MINUTE,
    endedAt: NIGHT - 50 * MINUTE,
})

test.each([
    ['01:45 UTC+01:00', '01:13 UTC+00:00', acrossTheChange],
    ['23:50', 'Thu 14 Jan, 00:10', acrossMidnight],
])('a page shows a round from %s to %s', (Started, Ended, round) => {
    const cells = getColumns('rounds', english.t).map(({ heading, cell }) => [
        heading,
        formatCell(cell(round), english.formats),
    ])

    expect(Object.fromEntries(cells)).toMatchObject({ Started, Ended })
})

test('a spreadsheet has the offset beside every time', () => {
    const csv = toCsv('rounds', [acrossTheChange, acrossMidnight], english)

    expect(Papa.parse(csv, { header: true }).data).toMatchObject([
        {
            Started: '2027-10-31 01:45:00',
            'Started (offset)': 'UTC+01:00',
            Ended: '2027-10-31 01:13:00',
            'Ended (offset)': 'UTC+00:00',
        },
        { 'Planned start (offset)': 'UTC+00:00', 'Synced late (offset)': '' },
    ])
})

test('west is O in Spanish', () => {
    const occurrence = {
        at: NIGHT,
        receivedAt: NIGHT,
        by: PEOPLE.patroller,
        category: 'other',
        severity: 'low',
        description: '',
        nearCheckpoint: null,
        point: { lat: 40.4, lng: -3.7 },
    }
    const row = {
        occurrence,
        round: sampleRound(),
        siteName: DEPOT.name,
        clock: LONDON,
    }

    expect(toCsv('occurrences', [row], inLanguage('es'))).toContain(
        '3.70000° O',
    )
})

test('a median keeps its seconds', () => {
    const emergencies = { count: 1, toAcknowledge: 119_000, toResolve: null }

    expect(
        getResponseFigures({ emergencies }, 'emergencies', english),
    ).toMatchObject([{ value: '1 min 59 s' }, { value: '–' }])
})
