import { CAUSE_SENTENCES } from '@wardline/domain/locales/causes'

export const alerts = {
    subject: 'EMERGENCY: {{name}} needs help',
    subjectAtSite: 'EMERGENCY: {{name}} needs help at {{site}}',
    pressedSos: '{{name}} pressed SOS',
    raisedFor: 'An emergency was raised for {{name}}',
    causes: CAUSE_SENTENCES.en,
    noDesk: '{{call}}, and no operations desk is connected.',
    unanswered:
        '{{call}}, and nobody at the operations desk has acknowledged it.',
    unattended:
        '{{call}}. {{operator}} acknowledged it, but it is unresolved and no operations desk is connected.',
    ownerLeft: '{{name}} had acknowledged it, but has left the desk.',
    waiting: 'It has waited {{minutes}} min for an answer.',
    open: 'Open the emergency and acknowledge it:',
    pressed: 'Pressed: {{time}}',
    received: 'Received: {{time}}',
    pressedAgain: 'Pressed {{presses}} times. Latest received: {{time}}',
    latestPress: 'SOS was pressed too. Received: {{time}}',
    saidOk: 'The patroller has since said that they are OK. Check on them.',
    byMistake:
        'The patroller has since marked it as sent by mistake. Check on them.',
    cutOff: 'The phone that sent the SOS is signed out, so it sends no position and gets no messages.',
    phone: 'Phone: {{phone}}',
    site: 'Site: {{site}}',
    address: 'Address: {{address}}',
    round: 'Round: {{round}}',
    place: 'Where: {{distanceM}} m {{direction}} of {{checkpointName}}',
    atPlace: 'Where: at {{checkpointName}}',
    position: 'Position: {{position}}, as of {{time}}',
    noPosition: 'Position: unknown',
    anyNote: 'Note:',
    note: 'Note from the patroller:',
    instructions: 'Site instructions:',
} as const
