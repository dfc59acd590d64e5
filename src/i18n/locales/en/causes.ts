import { alertLog } from '@wardline/domain/locales/en/alertLog'
import { CAUSE_SENTENCES } from '@wardline/domain/locales/causes'

export const causes = {
    sentences: CAUSE_SENTENCES.en,
    brief: alertLog.raised_for,
    toPatroller: {
        operator: '{{operator}} raised this emergency for you.',
        inactivity: 'The desk had no answer to “Are you OK?” in time.',
        desk: '{{operator}} had no answer to “Are you OK?” in time.',
        timer: 'Your safety timer ran out.',
    },
    since: 'Raised {{ago}}',
    notice: 'An emergency was raised for you',
    saidOk: 'The patroller says they are OK',
    saidOkNotice:
        '{{name}} says they are OK. Check with them before you resolve it.',
    ok: {
        mistake: 'I am OK',
        mistakeTitle: 'Tell the desk that you are OK?',
        mistakeWaiting: 'The desk will be told that you are OK.',
        mistakeTold: 'The desk has your “I am OK”. Only it can resolve this.',
    },
    resolveDialog: {
        pressTaken:
            'A new call was made for {{name}} while you were writing, and {{operator}} has acknowledged it.',
        pressedAgain:
            'A new call was made for {{name}} while you were writing. Acknowledge it before you resolve.',
    },
    raise: {
        action: 'Raise emergency',
        title: 'Raise an emergency for {{name}}',
        text: 'Every desk rings, as for an SOS. Their phone stays silent, shows the emergency and sends its position.',
        label: 'What has happened',
        hint: 'The patroller, and anyone sent to help, can read it.',
        open: 'Open the emergency',
        joined: '{{name}} has an emergency already. Your note was added to it.',
    },
} as const
