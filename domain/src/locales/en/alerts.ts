export const alerts = {
    alertTaken: '{{name}} has already acknowledged this alert.',
    noSupervisorAddress:
        'The organisation has no e-mail address for a supervisor on call.',
    supervisorJustNotified:
        '{{name}} notified the supervisor less than a minute ago.',
    ownerChanged: '{{name}} has this alert now.',
    alertResolved: '{{name}} has already resolved this alert.',
    alertResolvedItself: 'This alert has already resolved itself.',
    pressedAgain:
        'SOS was pressed again. Look at the new call before you answer it.',
    pressNotNamed:
        'SOS was pressed more than once, and this answer does not say which press it is for. Reload or update Wardline.',
    emergencyAmongSeveral:
        'Emergencies are handled one at a time. Choose only routine alerts.',
    mayBeHiding:
        '{{name}} has an unresolved emergency and may be hiding, so their phone is not made to ask.',
    helpOnlyInEmergency: 'Help can be sent only to an emergency.',
    helperInEmergency:
        '{{name}} has an emergency of their own. Ask someone else.',
    clientIdInUse: 'This clientId already belongs to another record.',
    notYourMessage: 'Only its sender can edit or delete a message.',
    deskMessageFinal:
        'The desk’s messages cannot be edited or deleted. Send a correction.',
    threadLocked:
        'Messages cannot be edited or deleted once the round has ended or the emergency is resolved.',
    malformedFrame: 'This frame was not understood, and was ignored.',
    helloFirst: 'Send a hello frame with your token first.',
    tooManyFrames: 'Too many frames were sent. Connect again.',
    tooManySockets:
        'This account is already open in {{max}} places. Close one of them.',
} as const
