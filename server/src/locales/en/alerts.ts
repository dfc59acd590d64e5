export const alerts = {
    subject: 'EMERGENCY: {{name}} needs help',
    subjectAtSite: 'EMERGENCY: {{name}} needs help at {{site}}',
    noDesk: '{{name}} pressed SOS, and no operations desk is connected.',
    unanswered:
        '{{name}} pressed SOS, and nobody at the operations desk has acknowledged it.',
    unattended:
        '{{name}} pressed SOS. {{operator}} acknowledged it, but it is unresolved and no operations desk is connected.',
    waiting: 'It has waited {{minutes}} min for an answer.',
    open: 'Open the emergency and acknowledge it:',
    pressed: 'Pressed: {{time}}',
    received: 'Received: {{time}}',
    pressedAgain: 'Pressed {{presses}} times. Latest received: {{time}}',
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
    note: 'Note from the patroller:',
    instructions: 'Site instructions:',
} as const
